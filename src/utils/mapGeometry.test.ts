import fc from 'fast-check';
import { createProjection, findBounds, downsampleRoute } from './mapGeometry';

it('projects every point of a route into the frame', () => {
  const coordinateArbitrary = fc.record({
    lat: fc.double({ min: 38, max: 39, noNaN: true }),
    lon: fc.double({ min: -10, max: -9, noNaN: true }),
  });
  const property = fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (route) => {
    const bounds = findBounds({ routes: [route] });
    const positions = bounds
      ? route.map(createProjection(bounds, { x: 0, y: 0, width: 300, height: 200 }))
      : [];
    expect(
      positions.filter(({ x, y }) => Math.abs(x - 150) < 150.01 && Math.abs(y - 100) < 100.01),
    ).toHaveLength(route.length);
  });
  fc.assert(property, { seed: 1 });
});

it('spans a route across the antimeridian the short way', () => {
  const bounds = findBounds({
    routes: [
      [
        { lat: -17, lon: 179.9 },
        { lat: -17, lon: -179.9 },
      ],
    ],
  });

  expect(bounds?.lonSpan).toBeCloseTo(0.2);
});

it('keeps both ends of a thinned route', () => {
  const route = Array.from({ length: 36_001 }, (_, index) => ({ lat: index, lon: 0 }));

  const downsampledRoute = downsampleRoute(route);

  expect([downsampledRoute[0], downsampledRoute.at(-1)]).toEqual([route[0], route.at(-1)]);
});
