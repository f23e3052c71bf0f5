import { uploadRun } from './support/activities';
import { createAthlete } from './support/api';
import {
  type Area,
  decodeAreas,
  EXPORT_TIMEOUT_MS,
  openClipCreator,
  type Pixel,
  readVideoProperties,
  waitForSavedUri,
} from './support/clips';
import { expect, findText, pressControl, test } from './support/fixtures';

const AREAS = {
  mark: [40, 48, 60, 46],
  wordmark: [100, 48, 140, 46],
  ground: [200, 560, 320, 160],
  figures: [40, 990, 640, 80],
  attribution: [40, 1226, 300, 26],
} satisfies Record<string, Area>;

/** Far from the routes of other tests. */
const ORIGIN = { lat: 64.14, lon: -21.9 };

const isWhite = ({ red, green, blue }: Pixel) => Math.min(red, green, blue) > 215;
const isLight = ({ red, green, blue }: Pixel) => Math.min(red, green, blue) > 110;
const isOrange = ({ red, green, blue }: Pixel) => red > 200 && green < 150 && blue < 110;
/** The map and the contour art are both blue-grey. */
const isEarthColored = ({ green, blue }: Pixel) => green > blue + 4;
const getShare = (pixels: Pixel[], isMatch: (pixel: Pixel) => boolean) =>
  pixels.filter(isMatch).length / pixels.length;

function getChangedShare(before: Pixel[], after: Pixel[]): number {
  return (
    before.filter(({ red }, index) => Math.abs(red - (after[index]?.red ?? 0)) > 16).length / before.length
  );
}

async function createRunner(name: string) {
  const athlete = await createAthlete(name);
  const { id } = await uploadRun(athlete, { origin: ORIGIN, title: '</script><b>"Harbour" run</b>' });
  return { athlete, path: `/activities/${id}` };
}

test.describe.configure({ timeout: 2 * EXPORT_TIMEOUT_MS });

test('acceptance 10: a satellite clip is saved with its overlay and watermark, and the share sheet opens', async ({
  openApp,
}) => {
  const { athlete, path } = await createRunner('Rui Costa');
  const page = await openApp(athlete, path);
  await openClipCreator(page);

  await pressControl(page, 'Satellite', 'tab');
  await pressControl(page, 'Save');
  const uri = await waitForSavedUri(page);
  await pressControl(page, 'Share');

  expect(await page.evaluate(() => window.outdoGateways.share.items$.value)).toEqual([
    { type: 'file', uri, mimeType: 'video/mp4' },
  ]);
  expect(await readVideoProperties(page, uri)).toEqual({
    container: 'MP4',
    codec: 'avc',
    width: 720,
    height: 1280,
    durationS: expect.closeTo(12, 2),
    frameCount: 360,
  });
  let previousFrame;
  for (const timeS of [0.1, 4, 7, 11.9]) {
    const frame = await decodeAreas(page, uri, timeS, AREAS);
    expect(getShare(frame.mark, isOrange), `mark at ${timeS} s`).toBeGreaterThan(0.05);
    expect(getShare(frame.wordmark, isWhite), `wordmark at ${timeS} s`).toBeGreaterThan(0.1);
    expect(getShare(frame.figures, isWhite), `figures at ${timeS} s`).toBeGreaterThan(0.05);
    expect(getShare(frame.attribution, isLight), `attribution at ${timeS} s`).toBeGreaterThan(0.03);
    expect(getShare(frame.ground, isEarthColored), `ground at ${timeS} s`).toBeGreaterThan(0.4);
    if (previousFrame) {
      expect(getChangedShare(previousFrame.ground, frame.ground)).toBeGreaterThan(0.1);
      expect(getChangedShare(previousFrame.figures, frame.figures)).toBeGreaterThan(0.05);
    }
    previousFrame = frame;
  }
});

test('a clip on contour art is posted to the feed after a cancelled export', async ({ openApp }) => {
  const { athlete, path } = await createRunner('Ana Reis');
  const page = await openApp(athlete, path);
  await page.evaluate(() => (window.outdoGateways.clipDevice.hasTiles = false));
  await openClipCreator(page);
  await pressControl(page, 'Save');
  await expect(findText(page, /^[1-9]\d?%$/)).toBeVisible();
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Post');
  await expect(findText(page, 'New post')).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await pressControl(page, 'Post');

  await expect
    .poll(async () => (await athlete.api.get('/feed')).items[0]?.media)
    .toMatchObject([{ type: 'video', w: 720, h: 1280 }]);
});

test('a phone without an encoder saves a photo of 1080 × 1920', async ({ openApp }) => {
  const { athlete, path } = await createRunner('Eva Matos');
  const page = await openApp(athlete, path);
  await page.evaluate(() => (window.outdoGateways.clipDevice.hasEncoder = false));
  await openClipCreator(page);

  await pressControl(page, 'Save');
  await pressControl(page, 'Make a photo');

  const size = await page.evaluate(
    async (uri) => {
      const { width, height } = await createImageBitmap(await (await fetch(uri)).blob());
      return { width, height };
    },
    await waitForSavedUri(page),
  );
  expect(size).toEqual({ width: 1080, height: 1920 });
});
