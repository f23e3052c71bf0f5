import type { GroundPoint } from './protocol';

/** The video's size. All drawing uses these units, and is scaled for the preview and the photo. */
export const FRAME_WIDTH = 720;
export const FRAME_HEIGHT = 1280;

const FOCAL_LENGTH = 1150;
/** Where the camera's target appears. */
const CENTER = { x: FRAME_WIDTH / 2, y: 610 };

export interface Camera {
  target: GroundPoint;
  /** From the target, in ground units. */
  distance: number;
  /** Clockwise from north. */
  headingRad: number;
  /** 0 looks straight down. */
  tiltRad: number;
}

export interface FramePoint {
  x: number;
  y: number;
}

export function projectPoint(
  { target, distance, headingRad, tiltRad }: Camera,
  point: GroundPoint,
): FramePoint {
  const [east, north] = [point.x - target.x, point.y - target.y];
  const right = east * Math.cos(headingRad) - north * Math.sin(headingRad);
  const forward = east * Math.sin(headingRad) + north * Math.cos(headingRad);
  const scale = FOCAL_LENGTH / (distance + forward * Math.sin(tiltRad));
  return { x: CENTER.x + right * scale, y: CENTER.y - forward * Math.cos(tiltRad) * scale };
}

/** The inverse of `projectPoint`, with the depth along the camera's axis. `point` must be below the horizon. */
export function unprojectPoint(
  { target, distance, headingRad, tiltRad }: Camera,
  point: FramePoint,
): GroundPoint & { depth: number } {
  const slope = (CENTER.y - point.y) / FOCAL_LENGTH;
  const forward = (slope * distance) / (Math.cos(tiltRad) - slope * Math.sin(tiltRad));
  const depth = distance + forward * Math.sin(tiltRad);
  const right = ((point.x - CENTER.x) * depth) / FOCAL_LENGTH;
  return {
    x: target.x + right * Math.cos(headingRad) + forward * Math.sin(headingRad),
    y: target.y - right * Math.sin(headingRad) + forward * Math.cos(headingRad),
    depth,
  };
}
