import type { MediaGateways } from '../gateways/media.gateways';
import { createUploadBody, mediaPickerAdapter } from './mediaPicker.adapter';
import { NativeVideoPlayer } from './NativeVideoPlayer';

export const mediaAdapters: MediaGateways = {
  mediaPicker: mediaPickerAdapter,
  createUploadBody,
  VideoPlayer: NativeVideoPlayer,
};
