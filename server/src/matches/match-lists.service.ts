import { formatCount, formatLevelRange, SPORT_CATALOGUE } from '@outdo/domain';
import type { CitiesService } from '../cities/cities.service';
import type { Context } from '../common/context';
import { NotFoundError } from '../common/errors';
import type { HtmlPage } from '../common/html-page';
import { createPage, type Page } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import { findUser } from '../users/users.repository';
import type { UsersService } from '../users/users.service';
import type { ActiveMatchQuery, MatchHistoryQuery, PublicMatchQuery } from './dto/match-input.dto';
import type { MatchDto, RecentOpponent } from './dto/match.dto';
import { formatMatchDate } from './match-notifier';
import {
  findMatch,
  listActiveMatches,
  listMatchHistory,
  listPublicMatches,
  listRecentOpponents,
} from './match-reads.repository';
import { countVacancies, getMatchPath } from './match-state';
import { toMatch } from './match.mapper';
import type { MatchRow } from './match.sql';

export class MatchListsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
    private readonly cities: CitiesService,
  ) {}

  async listActiveMatches(viewerId: string, query: ActiveMatchQuery): Promise<Page<MatchDto>> {
    const { database, clock } = this.context;
    const rows = await listActiveMatches(database, viewerId, query, clock.getCurrentDate());
    return this.toPage(rows, viewerId, 'scheduledAt');
  }

  async listMatchHistory(
    viewerId: string,
    userId: string,
    query: MatchHistoryQuery,
  ): Promise<Page<MatchDto>> {
    if (userId !== viewerId) await this.users.getVisibleUser(viewerId, userId);
    const rows = await listMatchHistory(this.context.database, viewerId, userId, query);
    return this.toPage(rows, viewerId, 'playedAt');
  }

  async listPublicMatches(viewerId: string, query: PublicMatchQuery): Promise<Page<MatchDto>> {
    const { database, clock } = this.context;
    const cityIds = query.venueId ? [] : await this.listNearbyCityIds(viewerId);
    const rows = await listPublicMatches(database, viewerId, { ...query, cityIds }, clock.getCurrentDate());
    return this.toPage(rows, viewerId, 'scheduledAt');
  }

  async listRecentOpponents(viewerId: string): Promise<Page<RecentOpponent>> {
    const rows = await listRecentOpponents(this.context.database, viewerId);
    const items = rows.map((row) => ({ ...row, user: toUserSummary(row.user, this.context.mediaUrls) }));
    return { items, nextCursor: null };
  }

  /** The page needs no session, so it names no athlete and shows no typed text. */
  async getSharePage(matchId: string): Promise<HtmlPage> {
    const match = await findMatch(this.context.database, matchId);
    if (match?.access !== 'public') throw new NotFoundError('match', matchId);
    const eyebrow = `${SPORT_CATALOGUE[match.sport].label} · Open game`;
    if (!match.isListed || match.scheduledAt <= this.context.clock.getCurrentDate()) {
      return {
        eyebrow,
        title: 'This game is no longer open',
        paragraphs: ['It is full, over or cancelled. There are more near you.'],
        appLink: { label: 'See open games', path: '/public-matches' },
      };
    }
    const details = [
      match.venue?.name,
      formatLevelRange(match),
      `${formatCount(countVacancies(match), 'spot')} left`,
    ];
    return {
      eyebrow,
      title: formatMatchDate(match.scheduledAt, match.timeZone),
      paragraphs: [details.filter(Boolean).join(' · '), 'Open this page on a phone that has Outdo.'],
      appLink: { label: 'Join in Outdo', path: getMatchPath(matchId) },
    };
  }

  private async listNearbyCityIds(viewerId: string): Promise<number[]> {
    const cityId = (await findUser(this.context.database, viewerId))?.cityId;
    if (!cityId) return [];
    return [cityId, ...(await this.cities.listNearbyCities(cityId)).map(({ id }) => id)];
  }

  private toPage(rows: MatchRow[], viewerId: string, sortColumn: 'scheduledAt' | 'playedAt'): Page<MatchDto> {
    return createPage(
      rows,
      (row) => [row[sortColumn], row.id],
      (row) => toMatch(row, viewerId, this.context),
    );
  }
}
