import type { FakeOptions } from './FakeOptions';

export function createMapFakes(_options: FakeOptions) {
  return {};
}
