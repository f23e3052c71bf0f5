import { BADGES } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { DemoStep } from '../demo-context';

/** The evaluations ran during seeding, so this moves each unlock and its notification into the past. */
export const seedStep: DemoStep = async ({ context: { database }, now }) => {
  // Within a sport, a later badge of the catalogue is harder, and so more recent.
  const agesDays = BADGES.map((badge, index) => {
    const indexInSport = BADGES.filter(({ sport }) => sport === badge.sport).indexOf(badge);
    return Math.max(2, 30 - 5 * indexInSport) + (index % 4);
  });
  await database.execute(sql`
    WITH moved AS (
      UPDATE user_badges SET unlocked_at = ${now}::timestamptz - make_interval(days => age_in_days)
      FROM unnest(${BADGES.map(({ id }) => id)}::text[], ${agesDays}::integer[]) AS ages (id, age_in_days)
      WHERE badge_id = ages.id RETURNING user_id, badge_id, unlocked_at)
    UPDATE notifications n SET created_at = unlocked_at, read_at = unlocked_at
    FROM moved WHERE n.user_id = moved.user_id AND n.category = 'badge' AND n.path LIKE '%/' || badge_id`);
};
