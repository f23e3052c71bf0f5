import { createAvailabilityMask } from '@outdo/domain';
import { isFreeAt, listNextFreeTimes } from './availability';

const SATURDAY_MORNING = createAvailabilityMask(['Saturday'], ['morning']);

it('reads a date in the given time zone', () => {
  const fridayNightUtc = new Date('2027-01-15T23:00:00Z');

  expect(isFreeAt(SATURDAY_MORNING, fridayNightUtc, 'Asia/Tokyo')).toBe(true);
  expect(isFreeAt(SATURDAY_MORNING, fridayNightUtc, 'Europe/Lisbon')).toBe(false);
});

it("proposes next week's slot when this week's is less than 3 hours away", () => {
  const times = listNextFreeTimes(SATURDAY_MORNING, new Date('2027-01-16T08:00:00Z'), 'Europe/Lisbon');

  expect(times).toEqual([new Date('2027-01-23T10:00:00Z')]);
});

it('keeps the wall-clock hour across a change to summer time', () => {
  const sundayMorning = createAvailabilityMask(['Sunday'], ['morning']);

  const times = listNextFreeTimes(sundayMorning, new Date('2027-03-26T12:00:00Z'), 'Europe/Lisbon');

  expect(times).toEqual([new Date('2027-03-28T09:00:00Z')]);
});
