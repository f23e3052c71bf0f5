import type { RecordingGateways } from '../gateways/recording.gateways';
import { fileAdapter } from './file.adapter';
import { healthAdapter } from './health.adapter';
import { locationAdapter } from './location.adapter';

export const recordingAdapters: RecordingGateways = {
  location: locationAdapter,
  files: fileAdapter,
  health: healthAdapter,
};
