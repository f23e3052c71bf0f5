import { RADIANS_PER_DEGREE } from '@outdo/domain';
import { createContext } from '../../src/clipRenderer/page/canvas';
import type { MapRegion } from '../../src/clipRenderer/routeLayout';
import type { MapType } from '../../src/gateways/map.gateways';
import { colors, mapColors } from '../../src/theme';

const SIZE = 1024;
const MARGIN = 80;
const ROTATION_RAD = -14 * RADIANS_PER_DEGREE;
const ROOF_COLORS = ['#4A4739', '#5A5445', '#655A4A', '#3F4233', '#6B5646', '#55564E', '#37452E'];

/** A repeatable pseudo-random number from 0 to 1. */
const hashCell = (column: number, row: number) =>
  Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43758.5) % 1;
const getRiverRow = (column: number) => 19 + 6 * Math.sin(column / 11) + column / 5;

/** Returns a data URL of an invented town around `origin`, whose blocks have the side `blockLonDegrees`. */
export function drawMapImage(
  region: MapRegion,
  origin: MapRegion['center'],
  blockLonDegrees: number,
  mapType: MapType,
): string {
  const isSatellite = mapType === 'satellite';
  const context = createContext(SIZE, SIZE + 2 * MARGIN);
  context.fillStyle = isSatellite ? mapColors.satelliteRoad : mapColors.road;
  context.fillRect(0, 0, SIZE, SIZE + 2 * MARGIN);

  const blockCount = region.sideLonDegrees / blockLonDegrees;
  const latScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  context.translate(SIZE / 2, SIZE / 2 + MARGIN);
  context.scale(SIZE / blockCount, SIZE / blockCount);
  context.translate(
    (origin.lon - region.center.lon) / blockLonDegrees,
    (region.center.lat - origin.lat) / latScale / blockLonDegrees,
  );
  context.rotate(ROTATION_RAD);

  const reach = Math.ceil(blockCount * 0.65) + 14;
  for (let row = -reach; row < reach; row++) {
    for (let column = -reach; column < reach; column++) {
      const isPark = hashCell(Math.floor(column / 3), Math.floor(row / 4)) > 0.86;
      const roofColor = ROOF_COLORS[Math.floor(hashCell(column, row) * ROOF_COLORS.length)];
      if (isSatellite)
        context.fillStyle = isPark ? mapColors.satellitePark : (roofColor ?? mapColors.satelliteLand);
      else context.fillStyle = isPark ? mapColors.park : mapColors.land;
      context.fillRect(column + 0.07, row + 0.07, 0.86, 0.86);
    }
  }
  for (let column = -reach; column < reach; column += 0.5) context.lineTo(column, getRiverRow(column));
  context.strokeStyle = mapColors.water;
  context.lineWidth = 3;
  context.stroke();

  context.resetTransform();
  context.fillStyle = colors.surface;
  context.fillRect(0, SIZE + MARGIN, SIZE, MARGIN);
  context.fillStyle = colors.textSecondary;
  context.font = 'bold 36px sans-serif';
  context.fillText('Preview', 24, SIZE + MARGIN + 53);
  return context.canvas.toDataURL('image/jpeg', 0.9);
}
