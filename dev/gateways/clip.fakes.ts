import type { FakeOptions } from './FakeOptions';

export function createClipFakes(_options: FakeOptions) {
  return {};
}
