import { interpolateNumber, RADIANS_PER_DEGREE } from '@outdo/domain';
import { type Camera, type FramePoint, projectPoint } from './projection';
import type { GroundPoint, RoutePoint } from './protocol';
import { findPointAtProgress, getItem } from './route';
import { FRAME_COUNT, getTimelineState } from './timeline';

const OPENING_TILT_RAD = 50 * RADIANS_PER_DEGREE;
const FOLLOW_TILT_RAD = 58 * RADIANS_PER_DEGREE;
const CLOSING_TILT_RAD = 42 * RADIANS_PER_DEGREE;
/** The camera orbits by this angle over the whole clip. It ignores the route's turns, so it cannot spin. */
const ORBIT_RAD = 50 * RADIANS_PER_DEGREE;
/** Keeps every point of the unit circle in front of a camera whose target is in that circle. */
const MIN_DISTANCE = 1.9;
const MAX_DISTANCE = 12;
const DISTANCE_STEP_RATIO = 1.03;
const SMOOTHING_SIGMA_FRAMES = 13;

interface FrameArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The part of the frame between the title and the figures. */
export const MARKER_AREA: FrameArea = { left: 40, right: 680, top: 360, bottom: 910 };
const ROUTE_AREA: FrameArea = { left: 60, right: 660, top: 380, bottom: 880 };
const ORIGIN: GroundPoint = { x: 0, y: 0 };

export function isInArea({ x, y }: FramePoint, area: FrameArea): boolean {
  return x >= area.left && x <= area.right && y >= area.top && y <= area.bottom;
}

/** Returns the camera of each frame: on the whole route, then behind the marker, then on the whole route. */
export function createCameraPath(points: RoutePoint[]): Camera[] {
  const states = Array.from({ length: FRAME_COUNT }, (_item, frameIndex) => getTimelineState(frameIndex));
  const markers = states.map(({ progress }) => findPointAtProgress(points, progress));
  const followTargets = smoothPath(markers);
  const middleHeadingRad = findRouteHeading(points);
  const getHeading = (frameIndex: number) => middleHeadingRad + ORBIT_RAD * (frameIndex / FRAME_COUNT - 0.5);

  const fitOverview = (tiltRad: number, frameIndexes: number[]) => ({
    tiltRad,
    distance: findShortestDistance((distance) =>
      frameIndexes.every((frameIndex) => {
        const camera = { target: ORIGIN, distance, tiltRad, headingRad: getHeading(frameIndex) };
        return points.every((point) => isInArea(projectPoint(camera, point), ROUTE_AREA));
      }),
    ),
  });
  const opening = fitOverview(OPENING_TILT_RAD, [0, 25]);
  const closing = fitOverview(CLOSING_TILT_RAD, [FRAME_COUNT - 50, FRAME_COUNT - 1]);

  const createCameras = (followDistance: number) =>
    states.map(({ followWeight }, frameIndex): Camera => {
      const overview = frameIndex < FRAME_COUNT / 2 ? opening : closing;
      const { x, y } = getItem(followTargets, frameIndex);
      return {
        target: { x: x * followWeight, y: y * followWeight },
        distance: interpolateNumber(overview.distance, followDistance, followWeight),
        tiltRad: interpolateNumber(overview.tiltRad, FOLLOW_TILT_RAD, followWeight),
        headingRad: getHeading(frameIndex),
      };
    });
  return createCameras(
    findShortestDistance((distance) =>
      createCameras(distance).every((camera, frameIndex) =>
        isInArea(projectPoint(camera, getItem(markers, frameIndex)), MARKER_AREA),
      ),
    ),
  );
}

function findShortestDistance(isDistanceSufficient: (distance: number) => boolean): number {
  let distance = MIN_DISTANCE;
  while (distance < MAX_DISTANCE && !isDistanceSufficient(distance)) distance *= DISTANCE_STEP_RATIO;
  return distance;
}

/** Returns the heading along the route's longest axis that puts its start nearer to the camera. */
function findRouteHeading(points: GroundPoint[]): number {
  const sumValues = (getValue: (point: GroundPoint) => number) =>
    points.reduce((sum, point) => sum + getValue(point), 0);
  const axisRad =
    Math.atan2(
      sumValues(({ x, y }) => 2 * x * y),
      sumValues(({ x, y }) => y * y - x * x),
    ) / 2;
  const start = getItem(points, 0);
  return start.x * Math.sin(axisRad) + start.y * Math.cos(axisRad) > 0 ? axisRad + Math.PI : axisRad;
}

/** Applies a Gaussian filter over time. */
function smoothPath(path: GroundPoint[]): GroundPoint[] {
  const radius = 3 * SMOOTHING_SIGMA_FRAMES;
  return path.map((_point, index) => {
    const sum = { x: 0, y: 0, weight: 0 };
    for (let offset = -radius; offset <= radius; offset++) {
      const { x, y } = getItem(path, Math.min(path.length - 1, Math.max(0, index + offset)));
      const weight = Math.exp(-((offset / SMOOTHING_SIGMA_FRAMES) ** 2) / 2);
      sum.x += x * weight;
      sum.y += y * weight;
      sum.weight += weight;
    }
    return { x: sum.x / sum.weight, y: sum.y / sum.weight };
  });
}
