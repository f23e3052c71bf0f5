import { colors, withOpacity } from '../../theme';
import { type Camera, type FramePoint, projectPoint } from '../projection';
import type { RoutePoint } from '../protocol';
import { getItem, sliceRoute } from '../route';
import type { TimelineState } from '../timeline';
import type { Context } from './canvas';
import { clipColors } from './clipColors';

/** Draws the whole route faintly, the covered part in the accent colour, the start and the marker. */
export function drawRoute(
  context: Context,
  camera: Camera,
  points: RoutePoint[],
  { progress, followWeight }: TimelineState,
): void {
  const coveredPoints = sliceRoute(points, progress);
  const coveredPath = traceRoute(camera, coveredPoints);
  const strokePath = (path: Path2D, color: string, width: number) => {
    context.strokeStyle = color;
    context.lineWidth = width * (1 + 0.3 * followWeight);
    context.stroke(path);
  };
  context.lineCap = context.lineJoin = 'round';
  if (progress < 1)
    strokePath(traceRoute(camera, points), withOpacity(colors.text, 0.8 - 0.45 * followWeight), 4.5);
  strokePath(coveredPath, withOpacity(colors.accent, 0.22), 20);
  strokePath(coveredPath, colors.accent, 8);
  strokePath(coveredPath, clipColors.routeCore, 2);

  const fillDisc = ({ x, y }: FramePoint, radius: number, color: string) => {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, radius, radius * Math.sqrt(Math.cos(camera.tiltRad)), 0, 0, 2 * Math.PI);
    context.fill();
  };
  const start = projectPoint(camera, getItem(points, 0));
  fillDisc(start, 16, colors.text);
  fillDisc(start, 12, colors.success);
  if (progress === 0) return;
  const marker = projectPoint(camera, getItem(coveredPoints, coveredPoints.length - 1));
  const scale = 1 + 0.35 * followWeight;
  fillDisc(marker, 36 * scale, withOpacity(colors.accent, 0.3));
  fillDisc(marker, 17 * scale, colors.text);
  fillDisc(marker, 12 * scale, colors.accent);
}

function traceRoute(camera: Camera, points: RoutePoint[]): Path2D {
  const path = new Path2D();
  for (const point of points) {
    const { x, y } = projectPoint(camera, point);
    if (point.isAfterGap) path.moveTo(x, y);
    else path.lineTo(x, y);
  }
  return path;
}
