import type { Page } from '@playwright/test';
import { createAthlete } from './support/api';
import { expect, fillField, findText, pressControl, test } from './support/fixtures';
import { createSlot, createVenue, getTomorrow } from './support/venues';

async function createBookableVenue(name: string) {
  const manager = await createAthlete('Graça Valente');
  const venueId = await createVenue(manager, name);
  return { manager, venueId, slot: await createSlot(manager, venueId, 18) };
}

const selectTomorrow = (page: Page) =>
  pressControl(page, getTomorrow().setLocale('en-US').toFormat('cccc d LLLL'), 'tab');

test('acceptance 9: of two simultaneous bookings of one seat, one is confirmed and the other gets "slot full"', async ({
  openApp,
}) => {
  const { manager, venueId } = await createBookableVenue('Quay Club');
  await createSlot(manager, venueId, 19);
  const pages: Page[] = [];
  for (const name of ['Ana Reis', 'Rui Costa']) {
    const page = await openApp(await createAthlete(name), `/venues/${venueId}`);
    await pressControl(page, 'Book a slot');
    await pressControl(page, 'Court 1, 18:00, 1 left', 'radio');
    pages.push(page);
  }

  await Promise.all(pages.map((page) => pressControl(page, /^Book Court 1/)));

  const outcomes = await Promise.all(
    pages.map((page) => findText(page, /^(Confirmed|Slot full)$/).innerText()),
  );
  expect([...outcomes].sort()).toEqual(['Confirmed', 'Slot full']);
  const refusedPage = pages[outcomes.indexOf('Slot full')] as Page;
  await pressControl(refusedPage, /19:00 · Court 1$/);
  await pressControl(refusedPage, /^Book Court 1 · \w+ 19:00$/);
  await expect(findText(refusedPage, "You're booked")).toBeVisible();
});

test('an athlete cancels a booking and books the slot again', async ({ openApp }) => {
  const { slot } = await createBookableVenue('Second Serve');
  const athlete = await createAthlete('Ana Reis');
  await athlete.api.post('/slots/{id}/bookings', { path: { id: slot.id } });
  const page = await openApp(athlete, '/discover/venues');

  await pressControl(page, /^My bookings/);
  await pressControl(page, 'Cancel booking');
  await pressControl(page, 'Yes, cancel it');
  await pressControl(page, 'Find a venue');
  await pressControl(page, /Second Serve 2 Quay Street/);
  await pressControl(page, 'Book a slot');
  await pressControl(page, 'Court 1, 18:00, 1 left', 'radio');
  await pressControl(page, /^Book Court 1/);

  await expect(findText(page, "You're booked")).toBeVisible();
});

test("a booking's open game has its time and shows on the venue's page", async ({ openApp }) => {
  const { venueId, slot } = await createBookableVenue('Rally Point');
  const [athlete, opponent] = [await createAthlete('Ana Reis'), await createAthlete('Rui Costa')];
  await athlete.api.post('/slots/{id}/bookings', { path: { id: slot.id } });
  const athletePage = await openApp(athlete, '/bookings');

  await pressControl(athletePage, 'Find an opponent for this slot');
  const responsePromise = athletePage.waitForResponse(
    (response) => response.url().endsWith('/matches') && response.status() === 201,
  );
  await pressControl(athletePage, /^Post /);
  await responsePromise;

  const opponentPage = await openApp(opponent, `/venues/${venueId}`);
  await expect(opponentPage.getByTestId(/^public-match-/)).toContainText(/Tomorrow.*18:00/);
});

test('a manager creates weekly slots, approves a request and removes the booked slot with a reason', async ({
  openApp,
}) => {
  const manager = await createAthlete('Graça Valente');
  const venueId = await createVenue(manager, 'Harbour Courts');
  const managerPage = await openApp(manager, '/discover/venues');
  await pressControl(managerPage, /^Manager console/);
  await pressControl(managerPage, 'Venue', 'tab');
  await pressControl(managerPage, 'Approve each booking', 'switch');
  await pressControl(managerPage, 'Schedule', 'tab');
  await selectTomorrow(managerPage);
  await pressControl(managerPage, 'Add slots');
  await pressControl(managerPage, 'Weekly pattern', 'tab');
  await fillField(managerPage, 'Court', 'Centre court');
  await pressControl(managerPage, 'Preview slots');
  await pressControl(managerPage, 'Create 12 slots');
  await expect(findText(managerPage, '3 slots · 0 bookings')).toBeVisible();

  const athletePage = await openApp(await createAthlete('Ana Reis'), `/venues/${venueId}`);
  await pressControl(athletePage, 'Book a slot');
  await pressControl(athletePage, 'Centre court, 19:00, 1 left', 'radio');
  await pressControl(athletePage, /^Request Centre court/);
  await pressControl(athletePage, 'See my bookings');
  await expect(findText(athletePage, /^Requested$/)).toBeVisible();

  await pressControl(managerPage, 'Approve Ana Reis');
  await expect(findText(athletePage, /^Confirmed$/)).toBeVisible();

  await pressControl(managerPage, /^Remove Centre court, \w+ 19:00$/);
  await fillField(managerPage, 'Reason', 'The net is broken');
  await pressControl(managerPage, 'Remove slot');
  await expect(findText(managerPage, '2 slots · 0 bookings')).toBeVisible();
  await pressControl(athletePage, 'Past and cancelled', 'tab');
  await expect(findText(athletePage, 'The venue cancelled: “The net is broken”')).toBeVisible();
});

test("a manager's new hours and photo show on the venue's page", async ({ openApp }) => {
  const { manager, venueId } = await createBookableVenue('Night Owls');
  const page = await openApp(manager, `/venues/${venueId}/console`);
  await pressControl(page, 'Venue', 'tab');

  await pressControl(page, /^Opening hours/);
  await pressControl(page, 'Friday', 'switch');
  await fillField(page, 'Friday closes', '02:00');
  await pressControl(page, 'Save');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, 'Add photos');
  await (
    await chooserPromise
  ).setFiles({ name: 'court.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(findText(page, /^Cover$/)).toBeVisible();
  await pressControl(page, 'See what athletes see');

  await expect(findText(page, '08:00–02:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});
