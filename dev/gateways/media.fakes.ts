import type { FakeOptions } from './FakeOptions';

export function createMediaFakes(_options: FakeOptions) {
  return {};
}
