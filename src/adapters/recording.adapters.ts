import type { RecordingGateways } from '../gateways/recording.gateways';

export const recordingAdapters: RecordingGateways = {};
