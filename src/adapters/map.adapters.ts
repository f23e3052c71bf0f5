import type { MapGateways } from '../gateways/map.gateways';

export const mapAdapters: MapGateways = {};
