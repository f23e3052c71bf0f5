import { addCalendarDays, getCalendarDate } from '@outdo/domain';
import type { Locator, Page } from '@playwright/test';
import type { ApiSchemas } from '../../src/services/api.types';
import type { TestAthlete } from './api';

const MIDDAY_HOUR = 12;
const TOKYO_CITY_ID = 1850147;
const NEW_YORK_CITY_ID = 5128581;

/**
 * Returns a time zone in which it is about midday now, so that the last hours belong to a challenge
 * that starts today. The sign of an `Etc/GMT` zone is the opposite of its offset.
 */
function findMiddayTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - MIDDAY_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates a public total-distance run challenge of 7 days that started about 12 hours ago. */
export async function createChallenge(
  owner: TestAthlete,
  fields: Partial<ApiSchemas['NewChallenge']> = {},
  participants: TestAthlete[] = [],
) {
  const timeZone = findMiddayTimeZone();
  const startDate = getCalendarDate(new Date(), timeZone);
  const challenge = await owner.api.post('/challenges', {
    body: {
      title: 'Distance week',
      sport: 'run',
      type: 'distanceTotal',
      access: 'public',
      timeZone,
      startDate,
      endDate: addCalendarDays(startDate, 6),
      ...fields,
    },
  });
  for (const { api } of participants) {
    await api.post('/challenges/{id}/join', {
      path: { id: challenge.id },
      body: { inviteCode: challenge.inviteCode },
    });
  }
  return challenge;
}

export function findViewerRow(page: Page): Locator {
  return page.getByTestId('viewer-row').filter({ visible: true });
}

/** Returns a city that is not near midnight now, for a challenge that takes its time zone from its creator. */
export function findDaytimeCityId(): number {
  return new Date().getUTCHours() < MIDDAY_HOUR ? TOKYO_CITY_ID : NEW_YORK_CITY_ID;
}
