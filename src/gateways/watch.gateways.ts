export interface WatchGateways {}
