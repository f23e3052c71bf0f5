import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/builders/clips';
import { projectPoint, unprojectPoint } from './projection';

const CAMERA = { target: { x: 0, y: 0 }, distance: 3, headingRad: 0, tiltRad: 1 };
const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const pointArbitrary = fc.record({ x: createRange(-0.7, 0.7), y: createRange(-0.7, 0.7) });

it('recovers a ground point from its projection', () => {
  const cameraArbitrary = fc.record({
    target: pointArbitrary,
    distance: createRange(1.9, 12),
    headingRad: createRange(-7, 7),
    tiltRad: createRange(0, 1),
  });
  fc.assert(
    fc.property(cameraArbitrary, pointArbitrary, (camera, point) => {
      const { x, y } = unprojectPoint(camera, projectPoint(camera, point));
      expect(Math.hypot(x - point.x, y - point.y)).toBeCloseTo(0, 8);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
});

it('shows the north-east above and to the right of the target when it faces north', () => {
  const target = projectPoint(CAMERA, CAMERA.target);

  const { x, y } = projectPoint(CAMERA, { x: 1, y: 1 });

  expect([x > target.x, y < target.y]).toEqual([true, true]);
});

it('draws distant ground smaller', () => {
  expect(projectPoint(CAMERA, { x: 1, y: 1 }).x).toBeLessThan(projectPoint(CAMERA, { x: 1, y: -1 }).x);
});
