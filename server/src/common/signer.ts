import { createHmac, timingSafeEqual } from 'node:crypto';

/** Keyed hashes for links, codes and tokens. `purpose` keeps a signature from being valid elsewhere. */
export class Signer {
  constructor(private readonly secret: string) {}

  createSignature(purpose: string, value: string): string {
    return createHmac('sha256', this.secret).update(`${purpose}\n${value}`).digest('base64url');
  }

  isValidSignature(purpose: string, value: string, signature: string): boolean {
    const expected = Buffer.from(this.createSignature(purpose, value));
    const actual = Buffer.from(signature);
    return expected.length === actual.length && timingSafeEqual(expected, actual);
  }
}
