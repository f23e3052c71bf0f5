import { withOpacity } from '../../theme';
import { type Context, createContext } from './canvas';
import { clipColors } from './clipColors';

const LEVEL_STEP = 0.11;
const INDEX_LEVEL_INTERVAL = 4;
const CELL_COUNT = 220;

type Corner = { x: number; y: number; level: number };

/** An invented terrain, from about -2 to 2. */
function getHeight(x: number, y: number): number {
  return (
    Math.sin(1.3 * x + 1.1 * Math.sin(0.9 * y) + 0.6) * Math.cos(1.1 * y - 0.4) +
    0.5 * Math.sin(2.3 * y + 1.7 * x + Math.cos(1.9 * x)) +
    0.16 * Math.sin(5.1 * x - 1.3) * Math.sin(4.3 * y + 2 * Math.sin(2.2 * x))
  );
}

/** Fills a square canvas with the contour art of a ground square of `side` around the origin. */
export function drawContourArt(context: Context, side: number): void {
  const cellSize = context.canvas.width / CELL_COUNT;
  const getCorner = (column: number, row: number): Corner => ({
    x: column * cellSize,
    y: row * cellSize,
    level: getHeight((column / CELL_COUNT - 0.5) * side, (row / CELL_COUNT - 0.5) * side) / LEVEL_STEP,
  });
  const shading = createContext(CELL_COUNT, CELL_COUNT);
  const paths = { contour: new Path2D(), indexContour: new Path2D() };

  for (let row = 0; row < CELL_COUNT; row++) {
    for (let column = 0; column < CELL_COUNT; column++) {
      const [topLeft, bottomRight] = [getCorner(column, row), getCorner(column + 1, row + 1)];
      traceTriangle(paths, [topLeft, getCorner(column + 1, row), bottomRight]);
      traceTriangle(paths, [topLeft, getCorner(column, row + 1), bottomRight]);
      shading.fillStyle = withOpacity(clipColors.summit, (topLeft.level * LEVEL_STEP + 2) / 4);
      shading.fillRect(column, row, 1, 1);
    }
  }

  const { width } = context.canvas;
  context.fillStyle = clipColors.valley;
  context.fillRect(0, 0, width, width);
  context.drawImage(shading.canvas, 0, 0, width, width);
  const lineWidth = Math.max(0.6, (0.0036 * width) / side);
  context.lineWidth = lineWidth;
  context.strokeStyle = clipColors.contour;
  context.stroke(paths.contour);
  context.lineWidth = lineWidth * 1.6;
  context.strokeStyle = clipColors.indexContour;
  context.stroke(paths.indexContour);
}

/** Adds a segment for each whole level that crosses the triangle. */
function traceTriangle(
  paths: Record<'contour' | 'indexContour', Path2D>,
  corners: [Corner, Corner, Corner],
): void {
  const [low, middle, high] = corners.sort((left, right) => left.level - right.level);
  for (let level = Math.floor(low.level) + 1; level < high.level; level++) {
    const path = level % INDEX_LEVEL_INTERVAL === 0 ? paths.indexContour : paths.contour;
    path.moveTo(...findCrossing(low, high, level));
    path.lineTo(
      ...(level < middle.level ? findCrossing(low, middle, level) : findCrossing(middle, high, level)),
    );
  }
}

function findCrossing(from: Corner, to: Corner, level: number): [x: number, y: number] {
  const fraction = (level - from.level) / (to.level - from.level);
  return [from.x + (to.x - from.x) * fraction, from.y + (to.y - from.y) * fraction];
}
