import type { WatchGateways } from '../gateways/watch.gateways';

export const watchAdapters: WatchGateways = {};
