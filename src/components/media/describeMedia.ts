import type { MediaType } from '@outdo/domain';

/** "Photo", or "Video 2 of 3". */
export function describeMedia(type: MediaType, index: number, count: number): string {
  const noun = type === 'photo' ? 'Photo' : 'Video';
  return count > 1 ? `${noun} ${index + 1} of ${count}` : noun;
}
