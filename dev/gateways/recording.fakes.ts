import type { FakeOptions } from './FakeOptions';

export function createRecordingFakes(_options: FakeOptions) {
  return {};
}
