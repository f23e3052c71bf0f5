import { DETAIL_SIDE, DETAIL_SQUARES, WIDE_SIDE } from '../groundSquares';
import type { GroundImagery } from '../protocol';
import { getItem } from '../route';
import { type Context, createContext } from './canvas';
import { drawContourArt } from './contourArt';

const WIDE_TEXTURE_SIZE = 1024;
const DETAIL_TEXTURE_SIZE = 2048;
const LOGO_ASPECT_RATIO = 2.6;

export interface GroundCredit {
  text: string;
  logo: HTMLCanvasElement | null;
}

export interface GroundTextures {
  wide: HTMLCanvasElement;
  detail: HTMLCanvasElement;
  credit: GroundCredit;
}

/** Composes the two textures from map images, or from contour art when `imagery` is null. */
export async function createGroundTextures(imagery: GroundImagery | null): Promise<GroundTextures> {
  const wide = createContext(WIDE_TEXTURE_SIZE, WIDE_TEXTURE_SIZE);
  const detail = createContext(DETAIL_TEXTURE_SIZE, DETAIL_TEXTURE_SIZE);
  const canvases = { wide: wide.canvas, detail: detail.canvas };
  if (!imagery) {
    drawContourArt(wide, WIDE_SIDE);
    drawContourArt(detail, DETAIL_SIDE);
    return { ...canvases, credit: { text: 'Terrain art by Outdo', logo: null } };
  }

  const images = await Promise.all(imagery.imageUrls.map(loadImage));
  drawSquare(wide, getItem(images, 0), 0, 0, WIDE_TEXTURE_SIZE);
  const scale = DETAIL_TEXTURE_SIZE / DETAIL_SIDE;
  DETAIL_SQUARES.forEach(({ center, side }, index) => {
    const left = (DETAIL_SIDE / 2 + center.x - side / 2) * scale;
    const top = (DETAIL_SIDE / 2 - center.y - side / 2) * scale;
    drawSquare(detail, getItem(images, index + 1), left, top, side * scale);
  });
  return { ...canvases, credit: { text: imagery.attribution, logo: cropLogo(getItem(images, 0)) } };
}

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

const getMargin = ({ width, height }: HTMLImageElement) => (height - width) / 2;

function drawSquare(
  context: Context,
  image: HTMLImageElement,
  left: number,
  top: number,
  size: number,
): void {
  context.drawImage(image, 0, getMargin(image), image.width, image.width, left, top, size, size);
}

function cropLogo(image: HTMLImageElement): HTMLCanvasElement {
  const margin = getMargin(image);
  const context = createContext(margin * LOGO_ASPECT_RATIO, margin);
  context.drawImage(image, 0, margin - image.height);
  return context.canvas;
}
