import type { WatchGateways } from '../gateways/watch.gateways';
import { watchAdapter } from './watch.adapter';

export const watchAdapters: WatchGateways = { watch: watchAdapter };
