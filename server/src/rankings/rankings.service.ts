import { MATCH_RESULT_POINTS, type RankingMetric, type Sport } from '@outdo/domain';
import { DateTime } from 'luxon';
import type { ActivitiesChangedEvent } from '../activities/activities.service';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ValidationError } from '../common/errors';
import type { LeaderboardPage } from '../leaderboards/dto/leaderboard.dto';
import type { LeaderboardDefinition, LeaderboardsService } from '../leaderboards/leaderboards.service';
import type { MatchEvent } from '../matches/matches.service';
import type { RankingQuery } from './dto/ranking.dto';
import {
  deleteOrphanedActivityCities,
  findActivityCity,
  findRankingCity,
  getSeasonDistance,
  insertActivityCity,
  listSeasonResults,
  type RankingCity,
  type SeasonScope,
} from './rankings.repository';

export const RANKING_TOPIC_KIND = 'ranking';

interface Ranking {
  metric: RankingMetric;
  sport: Sport;
  city: RankingCity;
  season: number;
}

export class RankingsService {
  constructor(
    private readonly context: Context,
    private readonly leaderboards: LeaderboardsService,
  ) {}

  async getRanking(viewerId: string, query: RankingQuery): Promise<LeaderboardPage> {
    const city = await findRankingCity(this.context.database, viewerId, query.cityId);
    if (!city) throw new ValidationError({ cityId: 'must be the id of a city' });
    const season = query.season ?? getSeason(this.context.clock.getCurrentDate(), city);
    const { key } = defineRankingLeaderboard({ metric: query.metric, sport: query.sport, city, season });
    return this.leaderboards.getPage(viewerId, key, query);
  }

  async recalculatePoints(transaction: Transaction, { match, participants }: MatchEvent): Promise<void> {
    for (const { userId, cityId } of participants) {
      const city = userId && cityId && (await findRankingCity(transaction, userId, cityId));
      if (!city) continue;
      const season = getSeason(match.playedAt ?? match.scheduledAt, city);
      const ranking: Ranking = { metric: 'points', sport: match.sport, city, season };
      const results = await listSeasonResults(transaction, toSeasonScope(userId, ranking));
      await this.leaderboards.saveEntries(transaction, defineRankingLeaderboard(ranking), [
        {
          userId,
          value: results.reduce((sum, result) => sum + MATCH_RESULT_POINTS[result], 0),
          sourceCount: results.length,
          winCount: results.filter((result) => result === 'win').length,
        },
      ]);
    }
  }

  async recalculateDistances(transaction: Transaction, event: ActivitiesChangedEvent): Promise<void> {
    const { userId, activities, uploadedActivityId } = event;
    if (uploadedActivityId) await insertActivityCity(transaction, uploadedActivityId, userId);
    for (const { id, sport, startedAt } of activities) {
      const city = await findActivityCity(transaction, id);
      if (!city) continue;
      const ranking: Ranking = { metric: 'distance', sport, city, season: getSeason(startedAt, city) };
      await this.recalculateDistance(transaction, userId, ranking);
    }
    if (!uploadedActivityId)
      await deleteOrphanedActivityCities(
        transaction,
        activities.map(({ id }) => id),
      );
  }

  /** An athlete without a public activity has no entry, so that the ranking does not reveal the others. */
  private async recalculateDistance(
    transaction: Transaction,
    userId: string,
    ranking: Ranking,
  ): Promise<void> {
    const leaderboard = defineRankingLeaderboard(ranking);
    const { distanceM, activityCount } = await getSeasonDistance(transaction, toSeasonScope(userId, ranking));
    if (activityCount === 0) return this.leaderboards.removeEntries(transaction, leaderboard, [userId]);
    await this.leaderboards.saveEntries(transaction, leaderboard, [
      { userId, value: distanceM, sourceCount: activityCount },
    ]);
  }
}

export function defineRankingLeaderboard({ metric, sport, city, season }: Ranking): LeaderboardDefinition {
  return {
    key: [RANKING_TOPIC_KIND, metric, sport, city.id, season].join(':'),
    order: 'highestWins',
    timeZone: city.timeZone,
  };
}

function getSeason(date: Date, city: RankingCity): number {
  return DateTime.fromJSDate(date, { zone: city.timeZone }).year;
}

function toSeasonScope(userId: string, { sport, city, season }: Ranking): SeasonScope {
  const start = DateTime.fromObject({ year: season }, { zone: city.timeZone });
  return {
    userId,
    sport,
    cityId: city.id,
    startDate: start.toJSDate(),
    endDate: start.plus({ years: 1 }).toJSDate(),
  };
}
