import { normalizeSearchText } from '@outdo/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { CityDto } from '../cities/dto/city.dto';
import type { Executor, Transaction } from '../common/database';
import { PAGE_QUERY_LIMIT } from '../common/pagination';
import { hasWordPrefixes, startsWith } from '../common/search.sql';
import { isRecordVisibleTo, isUserVisibleTo } from '../common/visibility.sql';
import type { AthleteProfile, AthleteSearch, UserSportDto } from './dto/user.dto';
import { UserSport } from './entities/user-sport.entity';
import { User } from './entities/user.entity';
import { type AthleteRow, selectAthleteColumns, selectUserSports } from './user.sql';

type NewUser = Pick<User, 'displayName' | 'email' | 'phone' | 'passwordHash' | 'createdAt'>;
type OwnProfileRow = User & { city: CityDto | null; sports: UserSportDto[] };
type AthleteProfileRow = AthleteRow & Omit<AthleteProfile, 'avatarUrl'>;
type AthleteSearchRow = AthleteRow & { isWordMatch: boolean; searchName: string };

/** Returns undefined when the email or phone belongs to another user. */
export function insertUser(executor: Executor, user: NewUser): Promise<User | undefined> {
  return executor.queryFirst(sql`
    INSERT INTO users (display_name, search_name, email, phone, password_hash, created_at)
    VALUES (${user.displayName}, ${normalizeSearchText(user.displayName)}, ${user.email}, ${user.phone},
      ${user.passwordHash}, ${user.createdAt})
    ON CONFLICT DO NOTHING RETURNING *`);
}

export async function updateUser(executor: Executor, userId: string, changes: Partial<User>): Promise<void> {
  const searchName = changes.displayName && normalizeSearchText(changes.displayName);
  await executor.manager.update(User, userId, { ...changes, id: userId, searchName });
}

export function findUser(executor: Executor, userId: string): Promise<User | undefined> {
  return executor.queryFirst(sql`SELECT * FROM users WHERE id = ${userId} AND deleted_at IS NULL`);
}

export function findUserByEmail(executor: Executor, email: string): Promise<User | undefined> {
  return executor.queryFirst(sql`SELECT * FROM users WHERE email = ${email} AND deleted_at IS NULL`);
}

export function findUserByPhone(executor: Executor, phone: string): Promise<User | undefined> {
  return executor.queryFirst(sql`SELECT * FROM users WHERE phone = ${phone} AND deleted_at IS NULL`);
}

export function findVisibleUser(
  executor: Executor,
  viewerId: string,
  userId: string,
): Promise<User | undefined> {
  return executor.queryFirst(
    sql`SELECT * FROM users u WHERE u.id = ${userId} AND ${isUserVisibleTo(viewerId, 'u')}`,
  );
}

/**
 * Serialises the transactions that recalculate these users' totals, so that no sum misses a concurrent
 * change. The fixed order prevents a deadlock between two transactions that lock several users.
 */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  await transaction.execute(sql`SELECT FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`);
}

export async function replaceUserSports(
  transaction: Transaction,
  userId: string,
  sports: UserSportDto[],
): Promise<void> {
  await transaction.manager.delete(UserSport, { userId });
  await transaction.manager.insert(
    UserSport,
    sports.map((sport, sortIndex) => ({ ...sport, userId, sortIndex })),
  );
}

export function findOwnProfile(executor: Executor, userId: string): Promise<OwnProfileRow | undefined> {
  return executor.queryFirst(sql`
    SELECT u.*, ${selectUserSports('u')} AS sports,
      (SELECT json_build_object('id', id, 'name', name, 'area', area, 'lat', lat, 'lon', lon, 'timeZone', time_zone)
        FROM cities WHERE id = u.city_id) AS city
    FROM users u WHERE u.id = ${userId} AND u.deleted_at IS NULL`);
}

export function findAthleteProfile(
  executor: Executor,
  viewerId: string,
  userId: string,
): Promise<AthleteProfileRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectAthleteColumns(viewerId, 'u')}, u.created_at,
      (SELECT count(*) FROM follows WHERE followee_id = u.id) AS follower_count,
      (SELECT count(*) FROM follows WHERE follower_id = u.id) AS following_count,
      EXISTS (SELECT FROM follows WHERE follower_id = u.id AND followee_id = ${viewerId}) AS is_following_viewer,
      ${isRecordVisibleTo(viewerId, 'u', 'u.default_visibility')} IS TRUE AS can_view_records
    FROM users u WHERE u.id = ${userId} AND ${isUserVisibleTo(viewerId, 'u')}`);
}

/** Lists names that start with the query, then names in which a later word does. */
export function searchAthletes(
  executor: Executor,
  viewerId: string,
  search: AthleteSearch,
): Promise<AthleteSearchRow[]> {
  const { sport, cityId, cursor } = search;
  const searchText = normalizeSearchText(search.query);
  const isPrefixMatch = startsWith('u.search_name', searchText);

  const selectMatches = (isWordMatch: boolean, candidates: Sql) => sql`(
    SELECT ${isWordMatch}::boolean AS is_word_match, u.id, u.search_name, u.display_name, u.avatar_media_id, u.city_id
    FROM (${candidates}) u
    WHERE u.id <> ${viewerId} AND ${isUserVisibleTo(viewerId, 'u')}
      ${cityId ? sql`AND u.city_id = ${cityId}` : empty}
      ${sport ? sql`AND EXISTS (SELECT FROM user_sports WHERE user_id = u.id AND sport = ${sport})` : empty}
      ${cursor?.[0] === isWordMatch ? sql`AND (u.search_name, u.id) > (${cursor[1]}, ${cursor[2]})` : empty}
    ORDER BY u.search_name, u.id LIMIT ${PAGE_QUERY_LIMIT})`;

  const prefixCondition = cursor?.[0] ? sql`false` : isPrefixMatch;
  const wordCondition = searchText
    ? sql`${hasWordPrefixes('u.search_name', searchText)} AND NOT ${isPrefixMatch}`
    : sql`false`;
  const prefixMatches = sql`SELECT * FROM users u WHERE ${prefixCondition}`;
  // OFFSET 0 makes the planner use the word index instead of testing every name in alphabetical order.
  const wordMatches = sql`SELECT * FROM users u WHERE ${wordCondition} OFFSET 0`;
  return executor.queryRows(sql`
    SELECT found.is_word_match, found.search_name, ${selectAthleteColumns(viewerId, 'found')}
    FROM (${selectMatches(false, prefixMatches)} UNION ALL ${selectMatches(true, wordMatches)}
      LIMIT ${PAGE_QUERY_LIMIT}) found
    ORDER BY found.is_word_match, found.search_name, found.id`);
}
