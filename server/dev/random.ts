import { createHash } from 'node:crypto';

/** A repeatable random source: each number is a hash of the seed and a counter. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string | number) {}

  getFloat(min = 0, max = 1): number {
    const digest = createHash('sha1').update(`${this.seed}/${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getFloat(min, max + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  pickItems<Item>(items: readonly Item[], itemCount: number): Item[] {
    const keyedItems = items.map((item) => ({ item, key: this.getFloat() }));
    return keyedItems
      .sort((left, right) => left.key - right.key)
      .slice(0, itemCount)
      .map(({ item }) => item);
  }
}
