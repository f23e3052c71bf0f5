import { findExceededMediaLimit, LIMITS, type MediaLimitCode } from '@outdo/domain';
import { type ApiError, PayloadTooLargeError, ValidationError } from '../common/errors';

const MEGABYTE = 1024 * 1024;

export function createLimitError(code: MediaLimitCode): ApiError {
  if (code === 'video_too_long') {
    return new ValidationError({ file: `a video must be at most ${LIMITS.videoDurationS} s long` }, code);
  }
  const rule =
    code === 'photo_too_large'
      ? `a photo must be at most ${LIMITS.photoBytes / MEGABYTE} MB`
      : `a video must be at most ${LIMITS.videoBytes / MEGABYTE} MB`;
  return new PayloadTooLargeError(code, 'file', rule);
}

export function assertWithinLimits(file: Parameters<typeof findExceededMediaLimit>[0]): void {
  const code = findExceededMediaLimit(file);
  if (code) throw createLimitError(code);
}

export function createUnsupportedMediaError(): ApiError {
  return new ValidationError(
    { file: 'must be an intact JPEG, PNG, WebP, GIF or AVIF photo, or an MP4, MOV or WebM video' },
    'unsupported_media',
  );
}
