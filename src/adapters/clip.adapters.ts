import type { ClipGateways } from '../gateways/clip.gateways';

export const clipAdapters: ClipGateways = {};
