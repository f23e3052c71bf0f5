import { DAY_MS } from '@outdo/domain';
import { uploadRun } from '../support/activities';
import { CITY_IDS, createAthlete, type TestAthlete } from '../support/api';
import { expect, findText, openLink, pressControl, scrollToText, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

/** Far from every demo route. */
const ORIGIN = { lat: 52.52, lon: 13.4 };
const WEEK_COUNT = 4 * 52;
const WEEK_MS = 7 * DAY_MS;

/** Uploads one ride for each week of four years, newest first. All begin on the same road. */
async function uploadWeeklyRides(athlete: TestAthlete) {
  const rides = [];
  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const sideM = 12_000 + ((weekIndex * 7919) % 18_000);
    const speedMps = 8 - weekIndex / 200 - ((weekIndex * 5) % 7) / 10;
    rides.push(
      await uploadRun(athlete, {
        sport: 'ride',
        title: 'Long ride',
        origin: ORIGIN,
        waypoints: [
          [0, 0],
          [sideM, 0],
          [sideM, sideM],
          [0, sideM],
          [0, 0],
        ],
        durationS: (4 * sideM) / speedMps,
        intervalS: 90,
        startTimeMs: Date.now() - (weekIndex + 0.1) * WEEK_MS,
      }),
    );
  }
  return rides;
}

test('an athlete with four years of rides', async ({ openApp }) => {
  const athlete = await createAthlete('Maximiliane Alexandra von Hohenzollern-Sigmaringen', {
    cityId: CITY_IDS.berlin,
    sports: [{ sport: 'ride', level: 'advanced' }],
  });
  const rides = await uploadWeeklyRides(athlete);
  const segment = await athlete.api.post('/segments', {
    body: { activityId: rides[0]?.id ?? '', name: 'Out of town', startDistanceM: 1000, endDistanceM: 5000 },
  });
  const page = await openApp(athlete, '/profile');

  await pressControl(page, 'Months', 'checkbox');
  await captureScreen(page, 'history/profile');
  await scrollToText(page, 'Longest', 'start');
  await captureScreen(page, 'history/all-time');

  await openLink(page, `/activities/${rides.at(-1)?.id}`);
  await expect(findText(page, 'Splits')).toBeVisible();
  await captureScreen(page, 'history/oldest-ride');

  await openLink(page, `/segments/${segment.id}`);
  await pressControl(page, /Your best is/);
  await expect(findText(page, 'Higher is faster')).toBeVisible();
  await captureScreen(page, 'history/own-times');
});
