import type { Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { expect, findText, pressControl } from './fixtures';

export const EXPORT_TIMEOUT_MS = 150_000;

/** A rectangle of a 720 × 1280 frame. */
export type Area = [left: number, top: number, width: number, height: number];

/** Opens the creator from an activity's detail screen, and waits for its preview. */
export async function openClipCreator(page: Page): Promise<void> {
  await pressControl(page, 'Create 3D clip');
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
  await expect(findText(page, /Building your route|Loading the map/)).toBeHidden();
}

/** Waits for the first file in the gallery, and returns its URL. */
export async function waitForSavedUri(page: Page): Promise<string> {
  const getUri = () => page.evaluate(() => window.outdoGateways.gallery.savedMedia[0]?.uri ?? '');
  await expect.poll(getUri, { timeout: EXPORT_TIMEOUT_MS }).not.toBe('');
  return getUri();
}

export async function readVideoProperties(page: Page, uri: string) {
  const dataUrl = await page.evaluate(async (url) => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(url)).blob());
    await new Promise((resolve) => (reader.onload = resolve));
    return reader.result as string;
  }, uri);
  const bytes = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  return {
    container: (await input.getFormat()).name,
    codec: await track?.getCodec(),
    width: await track?.getDisplayWidth(),
    height: await track?.getDisplayHeight(),
    durationS: await input.computeDuration(),
    frameCount: (await track?.computePacketStats())?.packetCount,
  };
}

/** Decodes one frame in the browser, and returns the RGB values of each area's pixels. */
export async function decodeAreas<Name extends string>(
  page: Page,
  uri: string,
  timeS: number,
  areas: Record<Name, Area>,
) {
  const entries = await page.evaluate(
    async (request) => {
      const video = Object.assign(document.createElement('video'), { src: request.uri, muted: true });
      await new Promise((resolve) => (video.onloadeddata = resolve));
      video.currentTime = request.timeS;
      await new Promise((resolve) => (video.onseeked = resolve));
      const context = new OffscreenCanvas(720, 1280).getContext('2d', { willReadFrequently: true });
      context?.drawImage(video, 0, 0);
      return request.areas.map(
        ([name, area]) => [name, context?.getImageData(...area).data.join() ?? ''] as const,
      );
    },
    { uri, timeS, areas: Object.entries<Area>(areas) },
  );
  return Object.fromEntries(entries.map(([name, text]) => [name, parsePixels(text)])) as Record<
    Name,
    Pixel[]
  >;
}

export interface Pixel {
  red: number;
  green: number;
  blue: number;
}

function parsePixels(rgbaText: string): Pixel[] {
  const values = rgbaText.split(',').map(Number);
  return Array.from({ length: values.length / 4 }, (_item, index) => {
    const [red = 0, green = 0, blue = 0] = values.slice(index * 4, index * 4 + 3);
    return { red, green, blue };
  });
}
