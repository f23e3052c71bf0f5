import type { Page } from '@playwright/test';
import { CITY_IDS, createAthlete, signInAthlete, type TestAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, findText, openLink, pressControl, test } from '../support/fixtures';
import { getTomorrow } from '../support/venues';
import { captureScreen } from './captureScreen';

async function findVenueId(athlete: TestAthlete, name: string): Promise<string> {
  const venue = (await athlete.api.get('/venues', { query: {} })).items.find((item) => item.name === name);
  if (!venue) throw new Error(`no demo venue has the name ${name}`);
  return venue.id;
}

const selectTomorrow = (page: Page) =>
  pressControl(page, getTomorrow().setLocale('en-US').toFormat('cccc d LLLL'), 'tab');

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, `venues/${name}`);
}

test('finding a venue', async ({ openApp }) => {
  const maya = await signInAthlete('maya@outdo.test');
  const page = await openApp(maya, '/discover/venues');
  await captureWithText(page, 'Old Town Boxing Gym', 'list');
  await pressControl(page, 'Map');
  await captureScreen(page, 'venues/map');
  await pressControl(page, /^Filters/);
  await pressControl(page, 'Boxing', 'checkbox');
  await pressControl(page, 'Bookable in Outdo', 'switch');
  await captureScreen(page, 'venues/filters');
  await pressControl(page, 'Show venues');
  await captureWithText(page, 'No venues match', 'list-filtered-empty');

  await openLink(page, `/venues/${await findVenueId(maya, 'Old Town Boxing Gym')}`);
  await captureWithText(page, "doesn't take bookings", 'detail-not-participating');
  await openLink(page, `/venues/${await findVenueId(maya, 'Jacaranda Tennis Club')}`);
  await captureWithText(page, 'Your request', 'detail-photos');
  await findText(page, 'Sunday').scrollIntoViewIfNeeded();
  await captureScreen(page, 'venues/detail-hours');
  await pressControl(page, 'Show on the map');
  await captureScreen(page, 'venues/detail-map');
  await pressControl(page, 'Close');

  await openLink(page, '/bookings');
  await captureWithText(page, 'Cancel booking', 'bookings-upcoming');
  await pressControl(page, 'Past and cancelled', 'tab');
  await captureWithText(page, 'Completed', 'bookings-past');
});

test('booking', async ({ openApp }) => {
  const [athlete, rival] = [await createAthlete('Nora Quint'), await createAthlete('Ivo Prata')];
  const venueId = await findVenueId(athlete, 'Riverside Padel');
  const page = await openApp(athlete, `/venues/${venueId}`);
  await captureWithText(page, 'Opening hours', 'detail');
  await pressControl(page, 'Book a slot');
  await selectTomorrow(page);
  await pressControl(page, 'Court 1, 18:00, 1 left', 'radio');
  await captureScreen(page, 'venues/booking');

  const date = getTomorrow().toFormat('yyyy-LL-dd');
  const { items } = await rival.api.get('/venues/{id}/slots', { path: { id: venueId }, query: { date } });
  await rival.api.post('/slots/{id}/bookings', { path: { id: items[2]?.id ?? '' } });
  await pressControl(page, /^Book Court 1/);
  await captureWithText(page, 'The nearest free slots', 'booking-slot-full');
  await pressControl(page, /18:00 · Court 2$/);
  await pressControl(page, /^Book Court 2/);
  await captureWithText(page, "You're booked", 'booking-confirmed');
  await pressControl(page, 'See my bookings');
  await pressControl(page, 'Cancel booking');
  await captureWithText(page, 'Cancel this booking?', 'bookings-cancel');
  await pressControl(page, 'Yes, cancel it');
  await captureWithText(page, 'Nothing booked', 'bookings-empty');

  await openLink(page, `/venues/${await findVenueId(athlete, 'Jacaranda Tennis Club')}`);
  await pressControl(page, 'Book a slot');
  await selectTomorrow(page);
  await pressControl(page, /1 left$/, 'radio');
  await pressControl(page, /^Request /);
  await captureWithText(page, 'Request sent', 'booking-requested');
});

test('venue list states', async ({ openApp }) => {
  const page = await openApp(await createAthlete('Edda Jons', { cityId: CITY_IDS.reykjavik }));
  const listPattern = `${API_URL}/venues?*`;
  await page.route(listPattern, () => undefined);
  await openLink(page, '/discover/venues');
  await captureScreen(page, 'venues/list-loading', { isLoading: true });
  await page.route(listPattern, (route) => route.abort());
  await expect(findText(page, "Can't connect")).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'venues/list-error');
  await page.unroute(listPattern);
  await pressControl(page, 'Retry');
  await captureWithText(page, 'No venues here yet', 'list-empty');
});

test('the manager console', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('manager@outdo.test'), '/discover/venues');
  await pressControl(page, /^Manager console/);
  await captureWithText(page, 'Your venues', 'console-venues');
  await pressControl(page.getByRole('dialog'), /^Jacaranda Tennis Club/);
  await selectTomorrow(page);
  await captureWithText(page, '8 slots', 'console-schedule');
  await pressControl(page, /^Remove Hard court, \w+ 17:00$/);
  await pressControl(page, 'Bad weather', 'checkbox');
  await captureWithText(page, 'Remove a booked slot?', 'console-remove-slot');
  await pressControl(page, 'Close');

  await pressControl(page, 'Add slots');
  await pressControl(page, 'Create slot');
  await captureWithText(page, 'already has a slot', 'console-slot-overlap');
  await pressControl(page, 'Weekly pattern', 'tab');
  await pressControl(page, 'Increase slots a day');
  await captureScreen(page, 'venues/console-pattern');
  await pressControl(page, 'Preview slots');
  await captureWithText(page, 'Create 4 slots', 'console-pattern-preview');
  await pressControl(page.getByRole('dialog'), 'Close');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');

  await pressControl(page, /^Requests/, 'tab');
  await captureWithText(page, 'Approve', 'console-requests');
  await pressControl(page, 'Venue', 'tab');
  await captureWithText(page, 'Cover', 'console-venue');
  await pressControl(page, /^Information/);
  await captureWithText(page, 'Sports', 'console-information');
  await pressControl(page, 'Close');
  await pressControl(page, /^Opening hours/);
  await captureWithText(page, 'Copy Monday', 'console-hours');
});
