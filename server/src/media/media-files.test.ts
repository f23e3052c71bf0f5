import { LIMITS } from '@outdo/domain';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildPhoto, downloadMedia, readFixture, sendUpload, uploadMedia } from '../../test/media';
import { useTestServer } from '../../test/test-server';
import { createUser, type TestUser } from '../../test/users';

const server = useTestServer();
const FIXTURE_COORDINATES = '+38.7223';
let user: TestUser;

beforeAll(async () => {
  user = await createUser(server);
});

const createCanvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'black' }, limitInputPixels: false });

/** Stored as 80×60 with a white left half, which is the top half once upright. */
function buildPortraitPhotoWithLocation(): Promise<Buffer> {
  const leftHalf = { create: { width: 40, height: 60, channels: 3, background: 'white' } } as const;
  return createCanvas(80, 60)
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 20/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

function padContent(content: Buffer, sizeBytes: number): Buffer {
  return Buffer.concat([content], sizeBytes);
}

describe('a portrait photo with EXIF rotation and GPS tags', () => {
  it('reports its upright size', async () => {
    const media = await uploadMedia(server, user, await buildPortraitPhotoWithLocation());

    expect(media).toMatchObject({ type: 'photo', w: 60, h: 80 });
  });

  it('is served upright', async () => {
    const media = await uploadMedia(server, user, await buildPortraitPhotoWithLocation());

    const { content } = await downloadMedia(server, media.url);

    const topRightPixel = await sharp(content)
      .extract({ left: 55, top: 5, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightPixel[0]).toBeGreaterThan(240);
  });

  it.each(['url', 'thumbnailUrl'] as const)('has no EXIF data at its %s', async (urlField) => {
    const photo = await buildPortraitPhotoWithLocation();
    const media = await uploadMedia(server, user, photo);

    const { content } = await downloadMedia(server, media[urlField]);

    expect(photo.includes('Exif')).toBe(true);
    expect(content.includes('Exif')).toBe(false);
  });
});

describe('a rotated MOV with a location', () => {
  it('reports its upright size and duration', async () => {
    const media = await uploadMedia(server, user, await readFixture('rotated-with-location.mov'));

    expect(media).toMatchObject({ type: 'video', w: 64, h: 96, thumbnailUrl: null });
    expect(media.durationS).toBeCloseTo(1, 0);
  });

  it('is served upright with its sound', async () => {
    const media = await uploadMedia(server, user, await readFixture('rotated-with-location.mov'));

    const { content } = await downloadMedia(server, media.url);

    const input = new Input({ source: new BufferSource(content), formats: ALL_FORMATS });
    expect(await (await input.getPrimaryVideoTrack())?.getDisplayHeight()).toBe(96);
    expect(await input.getPrimaryAudioTrack()).not.toBeNull();
  });

  it('is served without the location', async () => {
    const video = await readFixture('rotated-with-location.mov');
    const media = await uploadMedia(server, user, video);

    const { content } = await downloadMedia(server, media.url);

    expect(video.includes(FIXTURE_COORDINATES)).toBe(true);
    expect(content.includes(FIXTURE_COORDINATES)).toBe(false);
  });
});

describe('accepted files', () => {
  it.each(['png', 'webp', 'gif', 'avif'] as const)('accepts a %s photo', async (format) => {
    const media = await uploadMedia(server, user, await createCanvas(40, 30).toFormat(format).toBuffer());

    expect(media).toMatchObject({ type: 'photo', w: 40, h: 30 });
  });

  it('scales a large photo to the display and thumbnail sizes', async () => {
    const media = await uploadMedia(server, user, await buildPhoto(4000, 3000));

    const { content } = await downloadMedia(server, media.thumbnailUrl);

    expect(media).toMatchObject({ w: 2048, h: 1536 });
    expect(await sharp(content).metadata()).toMatchObject({ width: 640, height: 480 });
  });

  it('accepts a photo of exactly 20 MB', async () => {
    const { status } = await sendUpload(server, user, padContent(await buildPhoto(), LIMITS.photoBytes));

    expect(status).toBe(201);
  });

  it('accepts a video of exactly 60 s', async () => {
    expect(await uploadMedia(server, user, await readFixture('video-60-s.mp4'))).toMatchObject({
      durationS: 60,
    });
  });
});

describe('refused files', () => {
  const buildHeicHeader = () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

  it.each<[string, number, string, () => Promise<Buffer> | Buffer]>([
    [
      'a photo over 20 MB',
      413,
      'photo_too_large',
      async () => padContent(await buildPhoto(), LIMITS.photoBytes + 1),
    ],
    [
      'a photo over 110 megapixels',
      413,
      'photo_too_many_pixels',
      () => createCanvas(11_000, 10_001).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer(),
    ],
    [
      'a video over 200 MB',
      413,
      'video_too_large',
      async () => padContent(await readFixture('video-60-s.mp4'), LIMITS.videoBytes + 1024),
    ],
    ['a video over 60 s', 400, 'video_too_long', () => readFixture('video-61-s.mp4')],
    ['a HEIC photo that cannot be decoded', 400, 'heic_unsupported', buildHeicHeader],
    ['a text file', 400, 'unsupported_media', () => Buffer.from('Training plan, week 1')],
    ['an empty file', 400, 'unsupported_media', () => Buffer.alloc(0)],
    ['an SVG file', 400, 'unsupported_media', () => Buffer.from(svg)],
    ['an audio file', 400, 'unsupported_media', () => readFixture('audio-only.m4a')],
    ['a truncated photo', 400, 'unsupported_media', async () => (await buildPhoto()).subarray(0, 100)],
    [
      'a truncated video',
      400,
      'unsupported_media',
      async () => (await readFixture('video-60-s.mp4')).subarray(0, 500),
    ],
  ])('answers %s with %i %s', async (_description, expectedStatus, expectedCode, buildContent) => {
    const { status, body } = await sendUpload(server, user, await buildContent());

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
    expect(body.fields).toHaveProperty('file');
  });

  it('answers a request without a file with 400', async () => {
    const { status, body } = await server.sendRequest(user, 'post', '/media', { file: 'photo.jpg' });

    expect(status).toBe(400);
    expect(body.fields).toHaveProperty('file');
  });
});
