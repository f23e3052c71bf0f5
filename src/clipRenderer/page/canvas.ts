import { fontFamilies } from '../../theme';

export type Context = CanvasRenderingContext2D;

export const FONT_FAMILIES = [
  fontFamilies.display,
  fontFamilies.displayItalic,
  fontFamilies.semibold,
] as const;

export function createContext(width: number, height: number): Context {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width}×${height}`);
  return context;
}

export function setTextStyle(
  context: Context,
  family: (typeof FONT_FAMILIES)[number],
  size: number,
  color: string,
): void {
  context.font = `${size}px ${family}, sans-serif`;
  context.fillStyle = color;
}

/** Fills the full width between the first and the last stop, each of which is a y and a colour. */
export function fillVerticalGradient(context: Context, width: number, stops: [number, string][]): void {
  const top = Math.min(...stops.map(([y]) => y));
  const height = Math.max(...stops.map(([y]) => y)) - top;
  const gradient = context.createLinearGradient(0, top, 0, top + height);
  for (const [y, color] of stops) gradient.addColorStop((y - top) / height, color);
  context.fillStyle = gradient;
  context.fillRect(0, top, width, height);
}

/** `roundRect` needs Android WebView 99, and the encoder only 94. */
export function traceRoundedRect(
  context: Context,
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): void {
  context.beginPath();
  context.moveTo(x + radius, y);
  context.arcTo(x + width, y, x + width, y + height, radius);
  context.arcTo(x + width, y + height, x, y + height, radius);
  context.arcTo(x, y + height, x, y, radius);
  context.arcTo(x, y, x + width, y, radius);
  context.closePath();
}
