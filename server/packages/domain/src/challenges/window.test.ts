import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addCalendarDays,
  calculateChallengeWindow,
  countChallengeDays,
  getCalendarDate,
  getChallengeState,
} from './window';

const SPRING_WEEK = { startDate: '2027-03-22', endDate: '2027-03-28' };
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

it('follows the change to summer time inside the window', () => {
  expect(calculateChallengeWindow(SPRING_WEEK, 'Europe/Berlin')).toEqual({
    startsAt: new Date('2027-03-21T23:00Z'),
    endsAt: new Date('2027-03-28T22:00Z'),
  });
});

it('counts a week with a day of 23 hours as 7 days', () => {
  expect(countChallengeDays(SPRING_WEEK)).toBe(7);
});

it('starts a day without a midnight at its first instant', () => {
  const { startsAt } = calculateChallengeWindow(
    { startDate: '2024-09-08', endDate: '2024-09-08' },
    'America/Santiago',
  );

  expect(startsAt).toEqual(new Date('2024-09-08T04:00Z'));
});

it.each([
  ['2027-03-21T22:59:59.999Z', 'upcoming'],
  ['2027-03-21T23:00:00.000Z', 'active'],
  ['2027-03-28T21:59:59.999Z', 'active'],
  ['2027-03-28T22:00:00.000Z', 'finished'],
])('is at %s in the state %s', (instant, expectedState) => {
  expect(getChallengeState(calculateChallengeWindow(SPRING_WEEK, 'Europe/Berlin'), new Date(instant))).toBe(
    expectedState,
  );
});

it('starts exactly where the calendar date changes, in any time zone', () => {
  const property = fc.property(fc.nat(3000), fc.constantFrom(...TIME_ZONES), (dayOffset, timeZone) => {
    const date = addCalendarDays('2024-01-01', dayOffset);
    const { startsAt } = calculateChallengeWindow({ startDate: date, endDate: date }, timeZone);
    const instants = [new Date(startsAt.getTime() - 1), startsAt];
    expect(instants.map((instant) => getCalendarDate(instant, timeZone))).toEqual([
      addCalendarDays(date, -1),
      date,
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
