import { FRAME_COUNT, getTimelineState } from './timeline';

it('opens on the whole route with the marker at the start', () => {
  expect(getTimelineState(0)).toEqual({ progress: 0, followWeight: 0, closingCardOpacity: 0 });
});

it('holds the closing card for the last second', () => {
  expect(getTimelineState(FRAME_COUNT - 30)).toEqual({ progress: 1, followWeight: 0, closingCardOpacity: 1 });
});

it('moves the marker forward by at most 0.5% of the route per frame', () => {
  const steps = Array.from(
    { length: FRAME_COUNT },
    (_item, index) => getTimelineState(index + 1).progress - getTimelineState(index).progress,
  );

  expect(steps.filter((step) => step < 0 || step > 0.005)).toEqual([]);
});
