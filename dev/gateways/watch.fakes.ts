import type { FakeOptions } from './FakeOptions';
import { FakeWatch } from './watch/FakeWatch';

export function createWatchFakes({ storage, isBrowser }: FakeOptions) {
  return { watch: new FakeWatch(storage, isBrowser ? 'ready' : 'notPaired') };
}
