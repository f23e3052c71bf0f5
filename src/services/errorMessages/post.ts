import { LIMITS } from '@outdo/domain';
import type { ErrorMessages } from './ErrorMessages';

const MEGABYTE = 1024 * 1024;

export const postErrorMessages: ErrorMessages = {
  photo_too_large: `That photo is over ${LIMITS.photoBytes / MEGABYTE} MB. Choose a smaller one.`,
  photo_too_many_pixels: `That photo is over ${LIMITS.photoPixelCount / 1e6} megapixels. Choose a smaller one.`,
  video_too_large: `That video is over ${LIMITS.videoBytes / MEGABYTE} MB. Trim it and add it again.`,
  video_too_long: `That video is over ${LIMITS.videoDurationS} seconds. Trim it and add it again.`,
  heic_unsupported: "We can't read that HEIC photo. Save it as a JPEG and add it again.",
  unsupported_media: "That file isn't a photo or video that we can read.",
  media_unavailable: 'A photo or video needs to upload again. Try once more.',
  attachment_unavailable: "What you attached can't be shared any more. Remove it to post.",
};
