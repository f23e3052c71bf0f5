import { DateTime } from 'luxon';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import { createPage } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import type { UserSummaryRow } from '../users/user.sql';
import type {
  LeaderboardEntryDto,
  LeaderboardPage,
  LeaderboardQuery,
  ViewerEntry,
} from './dto/leaderboard.dto';
import {
  countPrecedingEntries,
  type EntryRow,
  findCursorBeforeUser,
  listEntries,
  listFollowedEntries,
  listStandings,
  type StandingRow,
} from './leaderboard-reads.repository';
import {
  deleteEntries,
  deleteLeaderboard,
  findLeaderboard,
  insertLeaderboard,
  listUserLeaderboards,
  snapshotRanks,
  upsertEntries,
} from './leaderboard-writes.repository';

const MAX_SORT_KEY = 2_147_483_647;
const AROUND_ME_PRECEDING_COUNT = 3;

export interface LeaderboardDefinition {
  /** `<kind>:<id>`. The owning feature adds the topic guard for its kind. */
  key: string;
  order: 'highestWins' | 'lowestWins';
  /** Decides when a day starts, for rank movement. */
  timeZone: string;
}

export interface EntryValues {
  userId: string;
  value: number | null;
  sourceCount: number;
  winCount?: number;
}

export interface Standing {
  entryCount: number;
  viewerEntry: ViewerEntry | null;
}

type RankedRow = EntryRow & { rank: number };

/** The one leaderboard behind challenges, rankings and segments. Callers check access first. */
export class LeaderboardsService {
  constructor(private readonly context: Context) {}

  /** Stores values that the caller has recalculated from their source rows under `lockUsers`. */
  async saveEntries(
    transaction: Transaction,
    definition: LeaderboardDefinition,
    entries: EntryValues[],
  ): Promise<void> {
    const leaderboardId = await this.prepareLeaderboard(transaction, definition);
    const direction = definition.order === 'lowestWins' ? 1 : -1;
    const rows = entries.map(({ userId, value: exactValue, sourceCount, winCount = 0 }) => {
      const value = exactValue === null ? null : Math.min(Math.round(exactValue), MAX_SORT_KEY - 1);
      return {
        userId,
        value,
        sortKey: value === null ? MAX_SORT_KEY : direction * value,
        sourceCount,
        winCount,
      };
    });
    if (await upsertEntries(transaction, leaderboardId, rows)) this.emitUpdate(transaction, definition.key);
  }

  async removeEntries(
    transaction: Transaction,
    definition: LeaderboardDefinition,
    userIds: string[],
  ): Promise<void> {
    const leaderboardId = await this.prepareLeaderboard(transaction, definition);
    if (await deleteEntries(transaction, leaderboardId, userIds))
      this.emitUpdate(transaction, definition.key);
  }

  async removeUser(transaction: Transaction, userId: string): Promise<void> {
    for (const leaderboard of await listUserLeaderboards(transaction, userId)) {
      await deleteEntries(transaction, leaderboard.id, [userId]);
      this.emitUpdate(transaction, leaderboard.key);
    }
  }

  async removeLeaderboard(transaction: Transaction, key: string): Promise<void> {
    await deleteLeaderboard(transaction, key);
    this.emitUpdate(transaction, key);
  }

  async getPage(viewerId: string, key: string, query: LeaderboardQuery): Promise<LeaderboardPage> {
    const [[standing], rows] = await Promise.all([
      listStandings(this.context.database, viewerId, [key]),
      this.listRankedRows(viewerId, key, query),
    ]);
    if (!standing) return { items: [], nextCursor: null, viewerEntry: null, entryCount: 0, topic: key };
    const page = createPage(
      rows,
      (row) => [row.sortKey, row.userId],
      (row) => this.toEntry(standing, row, row.rank),
    );
    return { ...page, ...this.toStanding(standing), topic: key };
  }

  /** Maps each key that has a leaderboard to the viewer's standing in it. */
  async getStandings(executor: Executor, viewerId: string, keys: string[]): Promise<Map<string, Standing>> {
    const rows = await listStandings(executor, viewerId, keys);
    return new Map(rows.map((row) => [row.key, this.toStanding(row)]));
  }

  private async listRankedRows(viewerId: string, key: string, query: LeaderboardQuery): Promise<RankedRow[]> {
    const { database } = this.context;
    if (query.scope === 'following') return listFollowedEntries(database, viewerId, key, query.cursor);

    const cursor =
      query.scope === 'aroundMe' && !query.cursor
        ? await findCursorBeforeUser(database, key, viewerId, AROUND_ME_PRECEDING_COUNT)
        : query.cursor;
    const rows = await listEntries(database, viewerId, key, cursor);
    const { betterCount, tieCount } =
      cursor && rows[0] ? await countPrecedingEntries(database, rows[0]) : { betterCount: 0, tieCount: 0 };

    return rows.map((row) => {
      const tieStartIndex = rows.findIndex((other) => other.sortKey === row.sortKey);
      const precedingCount = tieStartIndex === 0 ? betterCount : betterCount + tieCount + tieStartIndex;
      return { ...row, rank: precedingCount + 1 };
    });
  }

  /** Creates the leaderboard if needed, and snapshots its ranks before the first change of a day. */
  private async prepareLeaderboard(
    transaction: Transaction,
    { key, timeZone }: LeaderboardDefinition,
  ): Promise<number> {
    const now = this.context.clock.getCurrentDate();
    const getDayEnd = () =>
      DateTime.fromJSDate(now, { zone: timeZone }).plus({ days: 1 }).startOf('day').toJSDate();
    const leaderboard =
      (await findLeaderboard(transaction, key)) ?? (await insertLeaderboard(transaction, key, getDayEnd()));
    if (leaderboard.snapshotExpiresAt <= now) await snapshotRanks(transaction, leaderboard.id, getDayEnd());
    return leaderboard.id;
  }

  private emitUpdate(transaction: Transaction, topic: string): void {
    this.context.realtime.emitToTopic(transaction, topic, 'leaderboard:update', { topic });
  }

  private toStanding(standing: StandingRow): Standing {
    const { entry, nextEntry, betterCount, entryCount } = standing;
    if (!entry) return { entryCount, viewerEntry: null };
    const rank = betterCount + 1;
    const nextRank =
      nextEntry && entry.value !== null
        ? {
            rank: rank - nextEntry.tieCount,
            gap: Math.abs(nextEntry.value - entry.value),
            user: this.toUser(nextEntry.user),
          }
        : null;
    return { entryCount, viewerEntry: { ...this.toEntry(standing, entry, rank), nextRank } };
  }

  private toEntry(
    standing: StandingRow,
    entry: NonNullable<StandingRow['entry']>,
    rank: number,
  ): LeaderboardEntryDto {
    const { value, sourceCount, winCount, dayStartRank } = entry;
    // An expired snapshot means that nothing has changed today.
    const hasChangedToday = standing.snapshotExpiresAt > this.context.clock.getCurrentDate();
    return {
      rank: value === null ? null : rank,
      value,
      user: this.toUser(entry.user),
      sourceCount,
      winCount,
      rankChange: hasChangedToday && value !== null && dayStartRank !== null ? dayStartRank - rank : 0,
    };
  }

  private toUser(row: UserSummaryRow | null) {
    return row && toUserSummary(row, this.context.mediaUrls);
  }
}
