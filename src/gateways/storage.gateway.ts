export interface StorageGateway {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A key that belongs to one account ends in `.<user id>`, by which an account deletion finds it. */
export interface ListableStorageGateway extends StorageGateway {
  getAllKeys(): Promise<readonly string[]>;
}
