export interface MediaGateways {}
