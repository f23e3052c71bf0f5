import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatTimeOfDay,
  getOpeningStatus,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  WEEKDAYS,
} from './opening-hours';

const SUNDAY_NIGHT = [{ weekday: 7, opensAt: '18:00', closesAt: '02:00' }];

function toWallClockTime(minuteOfWeek: number) {
  return {
    weekday: (Math.floor(minuteOfWeek / MINUTES_PER_DAY) % 7) + 1,
    hour: Math.floor(minuteOfWeek / 60) % 24,
    minute: minuteOfWeek % 60,
  };
}

it.each([
  [{ weekday: 7, hour: 17, minute: 59 }, false, 1],
  [{ weekday: 7, hour: 23, minute: 0 }, true, 180],
  [{ weekday: 1, hour: 1, minute: 59 }, true, 1],
  [{ weekday: 1, hour: 2, minute: 0 }, false, MINUTES_PER_WEEK - 8 * 60],
])('carries hours past Sunday midnight into Monday: %o', (time, isOpen, minutesUntilChange) => {
  expect(getOpeningStatus(SUNDAY_NIGHT, time)).toEqual({ isOpen, minutesUntilChange });
});

it('reports no closing time for a venue that is open all week', () => {
  const hours = WEEKDAYS.map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '00:00' }));

  expect(getOpeningStatus(hours, toWallClockTime(0))).toEqual({ isOpen: true, minutesUntilChange: null });
});

it('changes status exactly after minutesUntilChange', () => {
  const time = fc.nat(MINUTES_PER_DAY - 1).map(formatTimeOfDay);
  const period = fc.record({ weekday: fc.constantFrom(...WEEKDAYS), opensAt: time, closesAt: time });

  fc.assert(
    fc.property(
      fc.array(period, { minLength: 1, maxLength: 6 }),
      fc.nat(MINUTES_PER_WEEK - 1),
      (hours, minute) => {
        const getStatusAfter = (minutes: number) =>
          getOpeningStatus(hours, toWallClockTime(minute + minutes));
        const { isOpen, minutesUntilChange } = getStatusAfter(0);

        expect(getStatusAfter(Number(minutesUntilChange) - 1).isOpen).toBe(isOpen);
        expect(getStatusAfter(Number(minutesUntilChange)).isOpen).toBe(!isOpen);
      },
    ),
    { seed: 7 },
  );
});
