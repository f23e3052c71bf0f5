import { WEEKDAYS } from '@outdo/domain';
import { DateTime } from 'luxon';
import type { OwnProfile } from '../../../src/users/dto/user.dto';
import { DEMO_PASSWORD } from '../athletes';
import { type DemoContext, type DemoStep, LISBON } from '../demo-context';
import { DEMO_VENUES, type DemoVenue, drawCourtPhoto } from '../venues';

const MANAGER_EMAIL = 'manager@outdo.test';
const FIRST_DAY_OFFSET = -7;
const BUSY_DAY_OFFSETS = [0, 1, 2];

const getDateText = (demo: DemoContext, dayOffset: number) =>
  DateTime.fromJSDate(demo.getLocalDate(dayOffset, 12), { zone: LISBON.timeZone }).toFormat('yyyy-LL-dd');

export const seedStep: DemoStep = async (demo) => {
  const { venues, notifications } = demo.modules;
  const maya = demo.getAthlete('maya');

  // The clock is set before the first slot, so that past slots can be created and booked.
  const manager = await demo.runAt(demo.getLocalDate(FIRST_DAY_OFFSET - 1, 9), async () => {
    const manager = await createManager(demo);
    for (const venue of DEMO_VENUES) await createVenue(demo, manager, venue);
    const managedVenues = await venues.service.listManagedVenues(manager.id);
    const bookForMaya = async (venueName: string, dayOffset: number, slotIndex: number) => {
      const venue = managedVenues.find(({ name }) => name === venueName);
      const slots =
        venue && (await venues.slots.listCalendarSlots(maya.id, venue.id, getDateText(demo, dayOffset)));
      const slot = slots?.[slotIndex];
      if (!slot) throw new Error(`venue ${venueName} has no slot ${slotIndex} on day ${dayOffset}`);
      return venues.bookings.bookSlot(maya.id, slot.id);
    };

    await bookForMaya('Riverside Padel', -6, 4);
    await bookForMaya('Lighthouse Pool', -2, 0);
    await bookForMaya('Riverside Padel', 3, 2);
    await bookForMaya('Jacaranda Tennis Club', 5, 2);
    const cancelledBooking = await bookForMaya('Jacaranda Tennis Club', -4, 0);
    await venues.bookings.approveBooking(manager.id, cancelledBooking.id);
    await venues.bookings.cancelBooking(
      manager.id,
      cancelledBooking.id,
      'The clay is waterlogged after the storm. Sorry!',
    );
    for (const { id } of managedVenues) await bookForOtherAthletes(demo, manager, id);
    return manager;
  });
  for (const { id } of [manager, ...demo.athletes]) await notifications.service.markRead(id, undefined);
};

async function createManager({ modules }: DemoContext): Promise<OwnProfile> {
  const { user } = await modules.auth.passwordAuth.signUp({
    email: MANAGER_EMAIL,
    password: DEMO_PASSWORD,
    displayName: 'Graça Valente',
  });
  return modules.users.service.updateProfile(user.id, {
    cityId: LISBON.cityId,
    sports: [{ sport: 'padel', level: 'advanced' }],
    defaultVisibility: 'public',
  });
}

async function createVenue(demo: DemoContext, manager: OwnProfile, demoVenue: DemoVenue): Promise<void> {
  const { venues, media } = demo.modules;
  const { changes, schedule, photoColors = [], ...venue } = demoVenue;
  const venueId = await venues.service.createVenue(venue, MANAGER_EMAIL);
  await venues.service.updateVenue(manager.id, venueId, {
    ...changes,
    participating: schedule !== undefined,
  });

  const mediaIds: string[] = [];
  for (const [index, color] of photoColors.entries()) {
    mediaIds.push(
      (await media.service.storeBuffer(manager.id, await drawCourtPhoto(color, index * 27 - 18))).id,
    );
  }
  await venues.service.setPhotos(manager.id, venueId, mediaIds);

  if (!schedule) return;
  for (const courtName of schedule.courtNames) {
    await venues.slots.createPattern(manager.id, venueId, {
      ...schedule,
      courtName,
      startDate: getDateText(demo, FIRST_DAY_OFFSET),
      weekCount: 5,
      weekdays: [...WEEKDAYS],
    });
  }
}

/** Books every third slot of the next days. The requests of the last day stay unanswered. */
async function bookForOtherAthletes(demo: DemoContext, manager: OwnProfile, venueId: string): Promise<void> {
  const { slots, bookings } = demo.modules.venues;
  const athletes = demo.athletes.filter(({ id }) => id !== demo.getAthlete('maya').id);
  for (const dayOffset of BUSY_DAY_OFFSETS) {
    const daySlots = await slots.listCalendarSlots(manager.id, venueId, getDateText(demo, dayOffset));
    for (const slot of daySlots.filter((_slot, index) => index % 3 === dayOffset)) {
      for (const athlete of demo.random.pickItems(athletes, Math.min(slot.capacity, 2))) {
        const { id, state } = await bookings.bookSlot(athlete.id, slot.id);
        if (state === 'requested' && dayOffset !== BUSY_DAY_OFFSETS.at(-1))
          await bookings.approveBooking(manager.id, id);
      }
    }
  }
}
