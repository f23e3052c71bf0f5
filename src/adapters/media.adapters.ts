import type { MediaGateways } from '../gateways/media.gateways';

export const mediaAdapters: MediaGateways = {};
