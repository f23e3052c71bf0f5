import { LIMITS } from '../limits';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];
export type MediaLimitCode = 'photo_too_large' | 'video_too_large' | 'video_too_long';

/** Returns the error code of the limit that a file exceeds. An unknown size or duration passes. */
export function findExceededMediaLimit(file: {
  type: MediaType;
  sizeBytes?: number;
  durationS?: number;
}): MediaLimitCode | undefined {
  const { type, sizeBytes = 0, durationS = 0 } = file;
  if (type === 'photo') return sizeBytes > LIMITS.photoBytes ? 'photo_too_large' : undefined;
  // A camera that stops at 60 s writes a few frames more.
  if (Math.round(durationS) > LIMITS.videoDurationS) return 'video_too_long';
  return sizeBytes > LIMITS.videoBytes ? 'video_too_large' : undefined;
}
