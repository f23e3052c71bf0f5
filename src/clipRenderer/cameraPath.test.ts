import fc from 'fast-check';
import { buildLayout, buildSamples, PROPERTY_OPTIONS, routeLayoutArbitrary } from '../../test/builders/clips';
import { createCameraPath, isInArea, MARKER_AREA } from './cameraPath';
import { type Camera, projectPoint } from './projection';
import type { RoutePoint } from './protocol';
import { findPointAtProgress, getItem } from './route';
import { FRAME_COUNT, getTimelineState } from './timeline';

function checkEveryRoute(check: (cameras: Camera[], points: RoutePoint[]) => void): void {
  fc.assert(
    fc.property(routeLayoutArbitrary, ({ points }) => check(createCameraPath(points), points)),
    PROPERTY_OPTIONS,
  );
}

function isMarkerAlwaysInView(cameras: Camera[], points: RoutePoint[]): boolean {
  return cameras.every((camera, frameIndex) => {
    const marker = findPointAtProgress(points, getTimelineState(frameIndex).progress);
    return isInArea(projectPoint(camera, marker), MARKER_AREA);
  });
}

it('keeps the marker between the title and the figures on every frame', () => {
  checkEveryRoute((cameras, points) => expect(isMarkerAlwaysInView(cameras, points)).toBe(true));
});

it('keeps the marker in view through 25 laps of a track', () => {
  const legs = Array.from({ length: 100 }, (_item, index) => ({
    bearingRad: (index * Math.PI) / 2,
    stepCount: 2,
  }));
  const { points } = buildLayout(buildSamples(legs));

  expect(isMarkerAlwaysInView(createCameraPath(points), points)).toBe(true);
});

it.each([0, FRAME_COUNT - 1])('shows the whole route on frame %i', (frameIndex) => {
  checkEveryRoute((cameras, points) => {
    const camera = getItem(cameras, frameIndex);
    expect(points.every((point) => isInArea(projectPoint(camera, point), MARKER_AREA))).toBe(true);
  });
});

it('turns by less than a fifth of a degree per frame', () => {
  checkEveryRoute((cameras) => {
    const turnsRad = cameras
      .slice(1)
      .map((camera, index) => Math.abs(camera.headingRad - getItem(cameras, index).headingRad));
    expect(Math.max(...turnsRad)).toBeLessThan(Math.PI / 900);
  });
});

it('accelerates the ground at the centre of the view by less than 2 pixels per frame squared', () => {
  checkEveryRoute((cameras) => {
    const accelerations = cameras.slice(1, -1).map(({ target }, index) => {
      const projectTarget = (offset: number) => projectPoint(getItem(cameras, index + offset), target);
      const [before, now, after] = [projectTarget(0), projectTarget(1), projectTarget(2)];
      return Math.hypot(before.x - 2 * now.x + after.x, before.y - 2 * now.y + after.y);
    });
    expect(Math.max(...accelerations)).toBeLessThan(2);
  });
});
