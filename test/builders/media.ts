import type { LocalMedia } from '../../src/gateways/media.gateways';
import type { Media } from '../../src/models/media.model';

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? 'media-1';
  return {
    id,
    type: 'photo',
    url: `http://memory.invalid/media/${id}/display`,
    thumbnailUrl: `http://memory.invalid/media/${id}/thumbnail`,
    w: 1600,
    h: 1200,
    durationS: null,
    ...overrides,
  };
}

export function buildLocalMedia(overrides: Partial<LocalMedia> = {}): LocalMedia {
  return {
    uri: 'file:///cache/photo.jpg',
    type: 'photo',
    mimeType: 'image/jpeg',
    sizeBytes: 2_000_000,
    ...overrides,
  };
}
