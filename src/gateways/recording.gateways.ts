export interface RecordingGateways {}
