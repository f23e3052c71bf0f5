import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { listPeriodStartDates } from './periods';

it.each(['week', 'month'] as const)("lists the last 12 starts of a %s, as Luxon's calendar does", (unit) => {
  const property = fc.property(fc.integer({ min: 0, max: 10_000 }), (dayOffset) => {
    const today = DateTime.utc(2020, 1, 1).plus({ days: dayOffset });
    const expectedDates = Array.from({ length: 12 }, (_, index) =>
      today
        .startOf(unit)
        .minus({ [unit]: 11 - index })
        .toISODate(),
    );

    expect(listPeriodStartDates(today.toFormat('yyyy-MM-dd'))[`${unit}s`]).toEqual(expectedDates);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
