import type { WatchGateway } from '../gateways/watch.gateways';

/** Android has no watch app. iOS resolves watch.adapter.ios.ts instead. */
export const watchAdapter: WatchGateway | null = null;
