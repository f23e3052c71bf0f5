import type { FakeOptions } from './FakeOptions';

export function createWatchFakes(_options: FakeOptions) {
  return {};
}
