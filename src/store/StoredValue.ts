import type { StorageGateway } from '../gateways/storage.gateway';

/** A JSON value on the device, stored with the version of its format. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: StorageGateway,
    private readonly key: string,
    private readonly version: number,
  ) {}

  /** Rejects for another version, so that a value without a migration is not mistaken for a missing one. */
  async read(): Promise<Value | null> {
    const json = await this.storage.getItem(this.key);
    if (json === null) return null;
    const { version, value } = JSON.parse(json) as { version: number; value: Value };
    if (version !== this.version)
      throw new Error(`${this.key} has format version ${version}, expected ${this.version}`);
    return value;
  }

  write(value: Value): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify({ version: this.version, value }));
  }

  remove(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
