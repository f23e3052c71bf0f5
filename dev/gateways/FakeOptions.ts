import type { ListableStorageGateway } from '../../src/gateways/storage.gateway';

export interface FakeOptions {
  /** Outlives a reload in the browser preview, and is in memory under Jest. */
  storage: ListableStorageGateway;
  /** False under Jest, which has no DOM. */
  isBrowser: boolean;
}
