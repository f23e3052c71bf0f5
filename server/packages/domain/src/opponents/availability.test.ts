import { expect, it } from 'vitest';
import {
  countAvailableSlots,
  createAvailabilityMask,
  DAYS_OF_WEEK,
  describeAvailability,
  findDayPeriod,
  FULL_AVAILABILITY_MASK,
  WEEKEND_DAYS,
  WORKING_DAYS,
} from './availability';

it('numbers the slots from Monday morning to Sunday evening', () => {
  expect(createAvailabilityMask(['Monday'], ['morning'])).toBe(1);
  expect(createAvailabilityMask(['Sunday'], ['evening'])).toBe(2 ** 20);
});

it('counts 21 slots in a full week', () => {
  expect(countAvailableSlots(createAvailabilityMask(DAYS_OF_WEEK))).toBe(21);
});

it.each([
  [5, undefined],
  [6, 'morning'],
  [12, 'afternoon'],
  [17, 'evening'],
  [23, undefined],
])('puts hour %d in the period %s', (hour, expectedPeriod) => {
  expect(findDayPeriod(hour)).toBe(expectedPeriod);
});

it.each([
  ['Tuesday and Thursday evenings', createAvailabilityMask(['Tuesday', 'Thursday'], ['evening'])],
  ['Mon, Wed and Fri mornings', createAvailabilityMask(['Monday', 'Wednesday', 'Friday'], ['morning'])],
  ['every afternoon', createAvailabilityMask(DAYS_OF_WEEK, ['afternoon'])],
  ['all day on weekends', createAvailabilityMask(WEEKEND_DAYS)],
  ['all day on Saturday', createAvailabilityMask(['Saturday'])],
  [
    'weekday evenings, Sunday mornings',
    createAvailabilityMask(WORKING_DAYS, ['evening']) | createAvailabilityMask(['Sunday'], ['morning']),
  ],
  ['any time', FULL_AVAILABILITY_MASK],
])('describes a mask as "%s"', (expectedText, mask) => {
  expect(describeAvailability(mask)).toBe(expectedText);
});
