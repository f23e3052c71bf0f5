export interface MapGateways {}
