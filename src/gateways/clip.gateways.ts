export interface ClipGateways {}
