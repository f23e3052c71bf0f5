import type { GroundPoint } from './protocol';

interface GroundSquare {
  center: GroundPoint;
  side: number;
}

/** The sides of two squares around the origin: the ground up to the horizon, and the ground near the route. */
export const WIDE_SIDE = 14;
export const DETAIL_SIDE = 4;

export const DETAIL_SQUARES: GroundSquare[] = [1, -1].flatMap((north) =>
  [-1, 1].map((east) => ({
    center: { x: (east * DETAIL_SIDE) / 4, y: (north * DETAIL_SIDE) / 4 },
    side: DETAIL_SIDE / 2,
  })),
);

/** The squares of which a clip needs images: the wide one, then the quarters of the detailed one. */
export const GROUND_SQUARES: GroundSquare[] = [
  { center: { x: 0, y: 0 }, side: WIDE_SIDE },
  ...DETAIL_SQUARES,
];
