import type { Page } from '@playwright/test';
import type { ApiSchemas } from '../../src/services/api.types';
import { createAthlete, type TestAthlete } from './api';

const SWIPE_DISTANCE = 170;

interface PlayerOptions {
  /** Suggestions and rankings span a city, so each test takes one that no other test uses. */
  cityName: string;
  level?: ApiSchemas['Level'];
  /** Without it, the athlete has not answered the availability question. */
  availabilityMask?: number;
}

/** Creates a public athlete who plays only tennis. */
export async function createPlayer(displayName: string, options: PlayerOptions): Promise<TestAthlete> {
  const { cityName, level = 'intermediate', availabilityMask } = options;
  const athlete = await createAthlete(displayName, {
    sports: [{ sport: 'tennis', level }],
    defaultVisibility: 'private',
  });
  const [city] = (await athlete.api.get('/cities', { query: { query: cityName } })).items;
  if (!city) throw new Error(`cityName ${cityName} matches no city`);
  const user = await athlete.api.patch('/me', { body: { cityId: city.id, defaultVisibility: 'public' } });
  await athlete.api.patch('/me/playing-profile', { body: { availabilityMask } });
  return { ...athlete, session: { ...athlete.session, user } };
}

export async function swipeCard(page: Page, direction: 'left' | 'right'): Promise<void> {
  const card = page.getByTestId('suggestion-card');
  await card.hover();
  const box = await card.boundingBox();
  if (!box) throw new Error('the suggestion card is not visible');
  const [startX, y] = [box.x + box.width / 2, box.y + box.height / 3];
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + (direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE), y, { steps: 10 });
  await page.mouse.up();
}
