import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@outdo/domain';
import sharp from 'sharp';
import { ApiError, PayloadTooLargeError, ValidationError } from '../common/errors';
import type { ConvertedMedia } from './converted-media';
import { createUnsupportedMediaError } from './media.errors';

const DISPLAY_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 640;
const JPEG_QUALITY = 82;

/** Matched against the first bytes, so that no other libvips loader, such as SVG, reads an upload. */
const PHOTO_SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
};
type PhotoFormat = keyof typeof PHOTO_SIGNATURES;

// The libvips cache would keep deleted uploads open and in memory.
sharp.cache(false);

export async function detectPhotoFormat(path: string): Promise<PhotoFormat | undefined> {
  const file = await open(path);
  try {
    const header = (await file.read(Buffer.alloc(12), 0, 12, 0)).buffer.toString('latin1');
    const formats = Object.keys(PHOTO_SIGNATURES) as PhotoFormat[];
    return formats.find((format) => PHOTO_SIGNATURES[format].test(header));
  } finally {
    await file.close();
  }
}

/** Writes upright JPEG files in both sizes. sharp copies no metadata, which removes the location. */
export async function convertPhoto(
  inputPath: string,
  format: PhotoFormat,
  outputDirectory: string,
): Promise<ConvertedMedia> {
  const displayPath = join(outputDirectory, 'display.jpg');
  const thumbnailPath = join(outputDirectory, 'thumbnail.jpg');
  const { width, height } = await assertPixelCount(inputPath)
    .then(() => writeResizedJpeg(inputPath, displayPath, DISPLAY_SIZE_PX))
    .catch((error: unknown) => {
      throw error instanceof ApiError ? error : createDecodingError(format);
    });
  await writeResizedJpeg(displayPath, thumbnailPath, THUMBNAIL_SIZE_PX);
  return {
    type: 'photo',
    width,
    height,
    durationS: null,
    files: [
      { variant: 'display', path: displayPath },
      { variant: 'thumbnail', path: thumbnailPath },
    ],
  };
}

async function assertPixelCount(path: string): Promise<void> {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.photoPixelCount) {
    const rule = `a photo must have at most ${LIMITS.photoPixelCount / 1e6} megapixels`;
    throw new PayloadTooLargeError('photo_too_many_pixels', 'file', rule);
  }
}

function writeResizedJpeg(inputPath: string, outputPath: string, maxSizePx: number) {
  // Some phone cameras write JPEG files that decode with a warning.
  return sharp(inputPath, { autoOrient: true, failOn: 'error' })
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(outputPath);
}

function createDecodingError(format: PhotoFormat): ApiError {
  if (format !== 'heic') return createUnsupportedMediaError();
  return new ValidationError({ file: 'HEIC cannot be decoded; convert it to JPEG' }, 'heic_unsupported');
}
