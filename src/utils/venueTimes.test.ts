import { describeOpeningStatus } from './venueTimes';

const VENUE = { timeZone: 'America/New_York', hours: [{ weekday: 5, opensAt: '18:00', closesAt: '02:00' }] };

it.each([
  ['2027-01-15T22:00:00Z', 'Opens 18:00'],
  ['2027-01-16T06:00:00Z', 'Open until 02:00'],
  ['2027-01-16T07:00:00Z', 'Opens Fri 18:00'],
])('describes a New York venue with Friday hours 18:00 to 02:00 at %s as "%s"', (date, expectedLabel) => {
  expect(describeOpeningStatus(VENUE, new Date(date))?.label).toBe(expectedLabel);
});
