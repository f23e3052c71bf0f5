import { colors, fontFamilies, withOpacity } from '../../theme';
import { calculateFigures, type Figure } from '../figures';
import { FRAME_WIDTH } from '../projection';
import type { ClipScene } from '../protocol';
import { findPointAtProgress, getItem } from '../route';
import type { TimelineState } from '../timeline';
import { type Context, setTextStyle, traceRoundedRect } from './canvas';
import { MARGIN } from './drawBranding';

const CONTENT_WIDTH = FRAME_WIDTH - 2 * MARGIN;
const PANEL_BOTTOM = 1196;
const PROFILE_HEIGHT = 76;
const BAR_HEIGHT = 12;
const VALUE_SIZE = 80;
const UNIT_SIZE_RATIO = 0.44;
const MIN_COLUMN_GAP = 46;
const CARD_PADDING = 30;
/** A flat route stays flat instead of magnifying GPS noise. */
const MIN_PROFILE_RANGE_M = 30;

/** Draws the live figures above the elevation profile or a progress bar. They end as the closing card. */
export function drawFigures(context: Context, scene: ClipScene, state: TimelineState): void {
  const hasProfile = scene.metrics.includes('elevation');
  const graphTop = PANEL_BOTTOM - (hasProfile ? PROFILE_HEIGHT : BAR_HEIGHT);
  const figuresTop = graphTop - 128;

  context.save();
  if (scene.metrics.length > 0 && state.closingCardOpacity > 0) {
    // The figures shrink into the card as it appears.
    const scale = 1 - (state.closingCardOpacity * 2 * CARD_PADDING) / FRAME_WIDTH;
    context.translate(FRAME_WIDTH / 2, PANEL_BOTTOM - state.closingCardOpacity * 26);
    context.scale(scale, scale);
    context.translate(-FRAME_WIDTH / 2, -PANEL_BOTTOM);
    drawClosingCard(context, scene, figuresTop, state.closingCardOpacity);
  }
  drawFigureRow(context, calculateFigures(scene, state.progress), calculateFigures(scene, 1), figuresTop);
  const { distanceFraction } = findPointAtProgress(scene.points, state.progress);
  if (hasProfile) drawProfile(context, scene, state.progress);
  else drawProgressBar(context, distanceFraction);
  context.restore();
}

function drawClosingCard(context: Context, { sport }: ClipScene, figuresTop: number, opacity: number): void {
  const top = figuresTop - 76;
  context.globalAlpha = opacity;
  traceRoundedRect(
    context,
    MARGIN - CARD_PADDING,
    top,
    CONTENT_WIDTH + 2 * CARD_PADDING,
    PANEL_BOTTOM + CARD_PADDING - top,
    36,
  );
  context.fillStyle = withOpacity(colors.surface, 0.9);
  context.fill();
  context.strokeStyle = colors.glassBorder;
  context.lineWidth = 2;
  context.stroke();
  setTextStyle(context, fontFamilies.displayItalic, 38, colors.accent);
  context.fillText(`${sport.toUpperCase()} COMPLETE`, MARGIN, top + 58);
  context.globalAlpha = 1;
}

/** The columns are as wide as `totals`, so that they stand still while the values count up. */
function drawFigureRow(context: Context, figures: Figure[], totals: Figure[], top: number): void {
  const fullWidths = totals.map((figure) => measureFigure(context, figure));
  const fullWidthSum = fullWidths.reduce((sum, width) => sum + width, 0);
  const gapCount = Math.max(1, figures.length - 1);
  const scale = Math.min(1, (CONTENT_WIDTH - gapCount * MIN_COLUMN_GAP) / fullWidthSum);
  const gap = (CONTENT_WIDTH - fullWidthSum * scale) / gapCount;

  let left = MARGIN;
  figures.forEach(({ label, value, unit }, index) => {
    setTextStyle(context, fontFamilies.display, VALUE_SIZE * scale, colors.text);
    context.fillText(value, left, top + 68);
    const unitLeft = left + measureDigits(context, value) + 5;
    setTextStyle(context, fontFamilies.display, VALUE_SIZE * UNIT_SIZE_RATIO * scale, colors.textSecondary);
    context.fillText(unit, unitLeft, top + 68);
    setTextStyle(context, fontFamilies.semibold, 22, colors.textSecondary);
    context.fillText(label.toUpperCase(), left, top + 104);
    left += getItem(fullWidths, index) * scale + gap;
  });
}

/** Measures `value` as if its digits were equally wide, which an older WebView's are not. */
function measureDigits(context: Context, value: string): number {
  return context.measureText(value.replace(/\d/g, '0')).width;
}

function measureFigure(context: Context, { value, unit }: Figure): number {
  setTextStyle(context, fontFamilies.display, VALUE_SIZE, colors.text);
  return measureDigits(context, value) + 5 + context.measureText(unit).width * UNIT_SIZE_RATIO;
}

function drawProgressBar(context: Context, fraction: number): void {
  for (const [width, color] of [
    [CONTENT_WIDTH, colors.glassBorder],
    [Math.max(BAR_HEIGHT, CONTENT_WIDTH * fraction), colors.accent],
  ] as const) {
    traceRoundedRect(context, MARGIN, PANEL_BOTTOM - BAR_HEIGHT, width, BAR_HEIGHT, BAR_HEIGHT / 2);
    context.fillStyle = color;
    context.fill();
  }
}

function drawProfile(context: Context, { points }: ClipScene, progress: number): void {
  const altitudesM = points.flatMap(({ altM }) => altM ?? []);
  const minAltM = Math.min(...altitudesM);
  const rangeM = Math.max(MIN_PROFILE_RANGE_M, Math.max(...altitudesM) - minAltM);
  const getX = (distanceFraction: number) => MARGIN + distanceFraction * CONTENT_WIDTH;
  const getY = (altM: number) => PANEL_BOTTOM - 14 - ((altM - minAltM) / rangeM) * (PROFILE_HEIGHT - 18);

  const line = new Path2D();
  for (const { distanceFraction, altM } of points)
    if (altM !== null) line.lineTo(getX(distanceFraction), getY(altM));
  const area = new Path2D(line);
  area.lineTo(getX(1), PANEL_BOTTOM);
  area.lineTo(getX(0), PANEL_BOTTOM);
  const marker = findPointAtProgress(points, progress);
  const markerX = getX(marker.distanceFraction);

  context.fillStyle = colors.glassBorder;
  context.fill(area);
  context.save();
  context.beginPath();
  context.rect(0, 0, markerX, PANEL_BOTTOM);
  context.clip();
  context.fillStyle = withOpacity(colors.accent, 0.35);
  context.fill(area);
  context.strokeStyle = colors.accent;
  context.lineWidth = 4;
  context.stroke(line);
  context.restore();

  if (marker.altM === null) return;
  context.fillStyle = colors.text;
  context.beginPath();
  context.arc(markerX, getY(marker.altM), 7, 0, 2 * Math.PI);
  context.fill();
}
