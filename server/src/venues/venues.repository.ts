import { type Coordinate, listOpenRanges, VENUE_SEARCH_RADIUS_M } from '@outdo/domain';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { isUserVisibleTo } from '../common/visibility.sql';
import { type MediaRow, selectMedia } from '../media/media.sql';
import type { NewVenue, VenueChanges, VenueDto, VenueSearch, VenueSummary } from './dto/venue.dto';
import { Venue, VenueManager } from './entities/venue.entity';

export type VenueSummaryRow = Omit<VenueSummary, 'thumbnailUrl'> & { coverMediaId: string | null };
export type VenueRow = VenueSummaryRow &
  Pick<VenueDto, 'description' | 'isApprovalRequired' | 'managerIds' | 'lastSlotAt'> & { photos: MediaRow[] };

/** True when the row of `venues` under the alias `v` is open at `date`, on its own wall clock. */
function isOpenAt(date: Date): Sql {
  const localTime = sql`(${date}::timestamptz AT TIME ZONE v.time_zone)`;
  return sql`v.open_minutes @>
    floor(date_part('epoch', ${localTime} - date_trunc('week', ${localTime})) / 60)::integer`;
}

function selectSummaryColumns(now: Date): Sql {
  return sql`v.id, v.name, v.address, v.lat, v.lon, v.time_zone, v.sports, v.hours, v.participating,
    ${isOpenAt(now)} AS is_open_now,
    (SELECT media_id FROM venue_photos WHERE venue_id = v.id ORDER BY sort_index LIMIT 1) AS cover_media_id,
    (SELECT starts_at FROM slots
      WHERE v.participating AND venue_id = v.id AND starts_at > ${now}
        AND removed_at IS NULL AND booked_count < capacity
      ORDER BY starts_at LIMIT 1) AS next_free_slot_at`;
}

export async function insertVenue(
  executor: Executor,
  venue: NewVenue & Pick<Venue, 'timeZone' | 'participating' | 'createdAt'>,
): Promise<string> {
  return (await executor.manager.save(Venue, { ...venue })).id;
}

export async function updateVenue(executor: Executor, venueId: string, changes: VenueChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const ranges = changes.hours && listOpenRanges(changes.hours);
  const openMinutes =
    ranges && `{${ranges.map((range) => `[${range.startMinute},${range.endMinute})`).join()}}`;
  await executor.manager.update(Venue, venueId, { ...changes, openMinutes });
}

export async function insertManager(executor: Executor, manager: VenueManager): Promise<void> {
  await executor.manager.insert(VenueManager, manager);
}

export async function deleteManagerLinks(executor: Executor, userId: string): Promise<void> {
  await executor.manager.delete(VenueManager, { userId });
}

export async function listManagerIds(executor: Executor, venueId: string): Promise<string[]> {
  const managers = await executor.queryRows<VenueManager>(
    sql`SELECT user_id FROM venue_managers WHERE venue_id = ${venueId}`,
  );
  return managers.map(({ userId }) => userId);
}

export function findVenue(executor: Executor, venueId: string): Promise<Venue | undefined> {
  return executor.queryFirst(sql`SELECT * FROM venues WHERE id = ${venueId}`);
}

export function findVenueDetail(
  executor: Executor,
  viewerId: string,
  venueId: string,
  now: Date,
): Promise<VenueRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectSummaryColumns(now)}, v.description, v.is_approval_required,
      (SELECT coalesce(json_agg(${selectMedia('m')} ORDER BY photo.sort_index), '[]')
        FROM venue_photos photo JOIN media m ON m.id = photo.media_id WHERE photo.venue_id = v.id) AS photos,
      ARRAY(SELECT u.id::text FROM venue_managers manager JOIN users u ON u.id = manager.user_id
        WHERE manager.venue_id = v.id AND ${isUserVisibleTo(viewerId, 'u')}) AS manager_ids,
      (SELECT max(starts_at) FROM slots WHERE venue_id = v.id AND removed_at IS NULL) AS last_slot_at
    FROM venues v WHERE v.id = ${venueId}`);
}

export function findHomeCoordinate(executor: Executor, userId: string): Promise<Coordinate | undefined> {
  return executor.queryFirst(sql`
    SELECT city.lat, city.lon FROM users u JOIN cities city ON city.id = u.city_id WHERE u.id = ${userId}`);
}

/** Returns the nearest venues at any distance. The caller applies the radius, after the limit. */
export function listNearestVenues(
  executor: Executor,
  center: Coordinate,
  search: VenueSearch,
  now: Date,
): Promise<VenueSummaryRow[]> {
  const origin = sql`ll_to_earth(${center.lat}, ${center.lon})`;
  const filters = [
    ...(search.sport ? [sql`${search.sport} = ANY (v.sports)`] : []),
    ...(search.isOpenNow ? [isOpenAt(now)] : []),
    ...(search.isBookable ? [sql`v.participating`] : []),
  ];
  // A filter may match no nearby venue, so the box ends the index scan that the limit would not.
  const isInBox = sql`earth_box(${origin}, ${VENUE_SEARCH_RADIUS_M}) @> ll_to_earth(v.lat, v.lon)`;
  return executor.queryRows(sql`
    SELECT ${selectSummaryColumns(now)} FROM venues v
    ${filters.length > 0 ? sql`WHERE ${join([isInBox, ...filters], ' AND ')}` : empty}
    ORDER BY ll_to_earth(v.lat, v.lon) <-> ${origin}
    LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${search.cursor ?? 0}`);
}

export function listManagedVenues(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<(VenueSummaryRow & { requestCount: number })[]> {
  return executor.queryRows(sql`
    SELECT ${selectSummaryColumns(now)},
      (SELECT count(*) FROM slots slot JOIN bookings booking ON booking.slot_id = slot.id
        WHERE slot.venue_id = v.id AND slot.starts_at > ${now} AND booking.state = 'requested') AS request_count
    FROM venue_managers manager JOIN venues v ON v.id = manager.venue_id
    WHERE manager.user_id = ${userId} ORDER BY request_count DESC, v.name, v.id`);
}
