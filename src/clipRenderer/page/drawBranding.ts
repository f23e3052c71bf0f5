import { colors, fontFamilies, withOpacity } from '../../theme';
import { mark } from '../../theme/mark';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../projection';
import type { ClipScene } from '../protocol';
import { wrapTitle } from '../titleLayout';
import { type Context, fillVerticalGradient, setTextStyle, traceRoundedRect } from './canvas';
import { clipColors } from './clipColors';
import { GROUND_TOP } from './GroundLayer';
import type { GroundCredit } from './groundTextures';

export const MARGIN = 44;
const MARK_SCALE = 1.7;
const TITLE_LINE_HEIGHT = 74;
const LOGO_HEIGHT = 48;

/** Draws what is the same on every frame: the sky, the shade under the figures, watermark, title and credit. */
export function drawBranding(context: Context, scene: ClipScene, credit: GroundCredit): void {
  fillVerticalGradient(context, FRAME_WIDTH, [
    [0, clipColors.zenith],
    [150, clipColors.sky],
    [GROUND_TOP + 10, clipColors.horizon],
    [GROUND_TOP + 70, withOpacity(clipColors.horizon, 0.6)],
    [GROUND_TOP + 140, withOpacity(clipColors.horizon, 0.22)],
    [GROUND_TOP + 260, withOpacity(clipColors.horizon, 0)],
  ]);
  fillVerticalGradient(context, FRAME_WIDTH, [
    [860, withOpacity(colors.background, 0)],
    [1040, withOpacity(colors.background, 0.72)],
    [FRAME_HEIGHT, withOpacity(colors.background, 0.94)],
  ]);
  drawWatermark(context);
  drawTitle(context, scene);
  drawCredit(context, credit);
}

function drawWatermark(context: Context): void {
  context.save();
  context.translate(MARGIN, 52);
  context.scale(MARK_SCALE, MARK_SCALE);
  for (const { path, color } of mark.bars) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  setTextStyle(context, fontFamilies.displayItalic, 29, colors.text);
  context.fillText('OUTDO', mark.width + 5, mark.height);
  context.restore();
}

function drawTitle(context: Context, { title, subtitle }: ClipScene): void {
  setTextStyle(context, fontFamilies.display, 72, colors.text);
  const lines = wrapTitle(title, (text) => context.measureText(text).width <= FRAME_WIDTH - 2 * MARGIN);
  lines.forEach((line, index) => context.fillText(line, MARGIN, 180 + index * TITLE_LINE_HEIGHT));
  setTextStyle(context, fontFamilies.semibold, 25, withOpacity(colors.text, 0.8));
  context.fillText(subtitle, MARGIN, 152 + lines.length * TITLE_LINE_HEIGHT);
}

function drawCredit(context: Context, { text, logo }: GroundCredit): void {
  setTextStyle(context, fontFamilies.semibold, 19, colors.textSecondary);
  context.fillText(text, MARGIN, FRAME_HEIGHT - 36);
  if (!logo) return;
  const width = (LOGO_HEIGHT * logo.width) / logo.height;
  const [left, top] = [FRAME_WIDTH - MARGIN - width, FRAME_HEIGHT - 19 - LOGO_HEIGHT];
  context.save();
  traceRoundedRect(context, left, top, width, LOGO_HEIGHT, 10);
  context.clip();
  context.drawImage(logo, left, top, width, LOGO_HEIGHT);
  context.restore();
}
