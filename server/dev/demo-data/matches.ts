import { type MatchOutcome, type PeriodTable, type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../src/common/clock';
import { newMatchSchema, type NewMatchInput } from '../../src/matches/dto/match-input.dto';
import { getMatchPath } from '../../src/matches/match-state';
import type { Random } from '../random';
import type { DemoContext } from './demo-context';

export interface DemoMatch extends Partial<Omit<NewMatchInput, 'teams' | 'scheduledAt'>> {
  sport: Sport;
  /** The athletes' handles. The first one is the organiser. */
  teams: string[][];
  date: Date;
  venueName?: string;
}

export interface DemoResult extends DemoMatch {
  periods: PeriodTable;
  outcome?: MatchOutcome;
  winnerTeamIndex?: number;
}

/** Returns the match id, and the user id of each team's first member. */
export async function createDemoMatch(demo: DemoContext, { teams, date, venueName, ...fields }: DemoMatch) {
  const venue = await demo.context.database.queryFirst<{ id: string }>(
    sql`SELECT id FROM venues WHERE name = ${venueName}`,
  );
  const teamIds = teams.map((handles) => handles.map((handle) => demo.getAthlete(handle).id));
  const [organiserId = '', opponentId = ''] = teamIds.map(([userId]) => userId);
  const newMatch = newMatchSchema.parse({
    format: SPORT_CATALOGUE[fields.sport].matchFormats[0],
    mode: 'competitive',
    ...fields,
    venueId: venue?.id,
    scheduledAt: date.toISOString(),
    teams: teamIds.map((memberIds) => ({ memberIds })),
  });
  const matchId = await demo.modules.matches.scheduling.createMatch(organiserId, newMatch);
  return { matchId, organiserId, opponentId, userIds: teamIds.flat() };
}

/** Creates the match two days ago, and has every invitee accept it. */
export function arrangeDemoMatch(demo: DemoContext, match: DemoMatch) {
  return demo.runAt(addMilliseconds(demo.now, -2 * DAY_MS), async () => {
    const created = await createDemoMatch(demo, match);
    for (const userId of created.userIds.slice(1)) {
      await demo.modules.matches.participation.acceptInvitation(userId, created.matchId);
    }
    await demo.modules.notifications.service.markPathRead(
      demo.context.database,
      created.organiserId,
      getMatchPath(created.matchId),
    );
    return created;
  });
}

export function submitDemoResult(
  demo: DemoContext,
  userId: string,
  matchId: string,
  result: Pick<DemoResult, 'periods' | 'outcome' | 'winnerTeamIndex'>,
): Promise<void> {
  const { periods, outcome = 'completed', winnerTeamIndex } = result;
  const score = periods.map((row) => ({ periods: row }));
  return demo.modules.matches.results.submitResult(userId, matchId, { score, outcome, winnerTeamIndex });
}

/** Creates, submits and confirms a match at its date, and leaves no unread notification. */
export function playDemoMatch(demo: DemoContext, result: DemoResult): Promise<void> {
  return demo.runAt(result.date, async () => {
    const { matchId, organiserId, opponentId, userIds } = await createDemoMatch(demo, result);
    await submitDemoResult(demo, organiserId, matchId, result);
    await demo.modules.matches.results.confirmResult(opponentId, matchId);
    for (const userId of userIds) {
      await demo.modules.notifications.service.markPathRead(
        demo.context.database,
        userId,
        getMatchPath(matchId),
      );
    }
  });
}

/** Returns a best-of-three tennis score. One in three matches goes to the deciding set. */
export function generateSets(random: Random, winnerIndex: number): PeriodTable {
  const loserIndex = 1 - winnerIndex;
  const setWinners =
    random.getFloat() < 1 / 3
      ? [...random.pickItems([winnerIndex, loserIndex], 2), winnerIndex]
      : [winnerIndex, winnerIndex];
  const sets = setWinners.map((setWinner) => {
    const games = random.pickItem([
      [6, 1],
      [6, 2],
      [6, 3],
      [6, 3],
      [6, 4],
      [6, 4],
      [7, 5],
      [7, 6],
    ]);
    return setWinner === 0 ? games : games.toReversed();
  });
  return [0, 1].map((teamIndex) => sets.map((games) => games[teamIndex] ?? 0));
}
