import { type Clock, HOUR_MS } from './clock';
import type { Signer } from './signer';

export const MEDIA_VARIANTS = ['thumbnail', 'display'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

// A URL is constant within one window, so that phones can cache the file, and expires after the next.
const URL_WINDOW_MS = 6 * HOUR_MS;

export class MediaUrls {
  constructor(
    private readonly publicUrl: string,
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {}

  createUrl(mediaId: string, variant: MediaVariant): string {
    const windowIndex = Math.floor(this.clock.getCurrentDate().getTime() / URL_WINDOW_MS);
    const expiresMs = (windowIndex + 2) * URL_WINDOW_MS;
    const signature = this.signer.createSignature('media', `${mediaId}/${variant}/${expiresMs}`);
    return `${this.publicUrl}/media/${mediaId}/${variant}?expiresMs=${expiresMs}&signature=${signature}`;
  }

  isValidUrl(mediaId: string, variant: MediaVariant, expiresMs: number, signature: string): boolean {
    return (
      expiresMs > this.clock.getCurrentDate().getTime() &&
      this.signer.isValidSignature('media', `${mediaId}/${variant}/${expiresMs}`, signature)
    );
  }
}
