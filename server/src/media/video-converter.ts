import { join } from 'node:path';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { ApiError } from '../common/errors';
import type { ConvertedMedia } from './converted-media';
import { assertWithinLimits, createUnsupportedMediaError } from './media.errors';

const MAX_DIMENSION_PX = 16_384;

/** Copies the primary tracks into a new MP4 without re-encoding. Tags and location tracks are left out. */
export async function convertVideo(inputPath: string, outputDirectory: string): Promise<ConvertedMedia> {
  const outputPath = join(outputDirectory, 'display.mp4');
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF, WEBM] });
  try {
    const properties = await readVideoProperties(input);
    assertWithinLimits({ type: 'video', durationS: properties.durationS });
    await copyPrimaryTracks(input, outputPath);
    return { type: 'video', ...properties, files: [{ variant: 'display', path: outputPath }] };
  } catch (error) {
    const isSystemError = error instanceof Error && 'syscall' in error;
    throw error instanceof ApiError || isSystemError ? error : createUnsupportedMediaError();
  } finally {
    input.dispose();
  }
}

async function readVideoProperties(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw createUnsupportedMediaError();
  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  const durationS = await input.computeDuration();
  const hasValidSize = [width, height].every((size) => size >= 1 && size <= MAX_DIMENSION_PX);
  if (!hasValidSize || !(durationS > 0)) throw createUnsupportedMediaError();
  return { width, height, durationS };
}

async function copyPrimaryTracks(input: Input, outputPath: string): Promise<void> {
  // Fast start would buffer the whole video in memory. Players read the trailing index by byte range.
  const format = new Mp4OutputFormat({ fastStart: false });
  const output = new Output({ format, target: new FilePathTarget(outputPath) });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) throw createUnsupportedMediaError();
  await conversion.execute();
}
