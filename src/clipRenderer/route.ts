import { interpolateNumber } from '@outdo/domain';
import type { RoutePoint } from './protocol';

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items`);
  return item;
}

export function interpolatePoint(from: RoutePoint, to: RoutePoint, fraction: number): RoutePoint {
  if (fraction >= 1) return to;
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
    distanceFraction: interpolateNumber(from.distanceFraction, to.distanceFraction, fraction),
    timeFraction: interpolateNumber(from.timeFraction, to.timeFraction, fraction),
    climbFraction: interpolateNumber(from.climbFraction, to.climbFraction, fraction),
    altM:
      from.altM === null || to.altM === null
        ? (from.altM ?? to.altM)
        : interpolateNumber(from.altM, to.altM, fraction),
    isAfterGap: to.isAfterGap,
  };
}

/** Returns the marker's point at a `progress` from 0 to 1. */
export function findPointAtProgress(points: RoutePoint[], progress: number): RoutePoint {
  const position = progress * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  return interpolatePoint(getItem(points, index), getItem(points, index + 1), position - index);
}

/** Returns the points that the marker has passed, followed by its own. */
export function sliceRoute(points: RoutePoint[], progress: number): RoutePoint[] {
  return [
    ...points.slice(0, Math.ceil(progress * (points.length - 1))),
    findPointAtProgress(points, progress),
  ];
}
