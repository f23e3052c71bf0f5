import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../projection';
import { FRAME_COUNT, FRAME_RATE } from '../timeline';
import type { FrameRenderer } from './FrameRenderer';

const PHOTO_WIDTH = 1080;
const PHOTO_QUALITY = 0.92;
const VIDEO_BITRATE = 6_000_000;
/** H.264 level 3.1 in the High, Main and Baseline profiles. */
const CODEC_STRINGS = ['avc1.64001f', 'avc1.4d001f', 'avc1.42001f'];
const PROGRESS_INTERVAL_FRAMES = 9;

export class MissingEncoderError extends Error {}

export function encodePhoto(renderer: FrameRenderer): Promise<Blob> {
  renderer.drawFrame(FRAME_COUNT - 1, PHOTO_WIDTH);
  return new Promise((resolve, reject) =>
    renderer.canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('toBlob returned no image'))),
      'image/jpeg',
      PHOTO_QUALITY,
    ),
  );
}

/** Rejects with `MissingEncoderError` on a device without an H.264 encoder, and when `signal` aborts. */
export async function encodeVideo(
  renderer: FrameRenderer,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Blob> {
  const fullCodecString = await findSupportedCodec();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new CanvasSource(renderer.canvas, { codec: 'avc', fullCodecString, bitrate: VIDEO_BITRATE });
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  try {
    await output.start();
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
      if (signal.aborted) throw new Error(`The export was cancelled at frame ${frameIndex}`);
      renderer.drawFrame(frameIndex, FRAME_WIDTH);
      await source.add(frameIndex / FRAME_RATE, 1 / FRAME_RATE);
      if (frameIndex % PROGRESS_INTERVAL_FRAMES === 0) {
        onProgress(frameIndex / FRAME_COUNT);
        // Yields to the event loop, which delivers a cancel command.
        await new Promise((resolve) => setTimeout(resolve));
      }
    }
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  if (!target.buffer) throw new Error('The finalized output has no buffer');
  return new Blob([target.buffer]);
}

async function findSupportedCodec(): Promise<string> {
  if (typeof VideoEncoder === 'undefined') throw new MissingEncoderError('VideoEncoder is undefined');
  for (const codec of CODEC_STRINGS) {
    const config = { codec, width: FRAME_WIDTH, height: FRAME_HEIGHT, bitrate: VIDEO_BITRATE };
    if ((await VideoEncoder.isConfigSupported(config)).supported) return codec;
  }
  throw new MissingEncoderError(`VideoEncoder supports none of ${CODEC_STRINGS.join(', ')}`);
}
