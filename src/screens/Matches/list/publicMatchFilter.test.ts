import { toPublicMatchFilter, UNFILTERED_SELECTION } from './publicMatchFilter';

it.each([
  ['Monday', new Date(2027, 0, 11, 9)],
  ['Sunday', new Date(2027, 0, 17, 9)],
])('selects the Saturday and Sunday of the current week on a %s', (_weekday, now) => {
  expect(toPublicMatchFilter({ ...UNFILTERED_SELECTION, day: 'weekend' }, now)).toEqual({
    scheduledFrom: new Date(2027, 0, 16).toISOString(),
    scheduledBefore: new Date(2027, 0, 18).toISOString(),
  });
});
