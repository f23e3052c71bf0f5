import {
  type MatchMode,
  type MatchOutcome,
  type PeriodTable,
  type Sport,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import { addMilliseconds, DAY_MS } from '../src/common/clock';
import type { Page } from '../src/common/pagination';
import type { NewMatchInput } from '../src/matches/dto/match-input.dto';
import type { MatchDto } from '../src/matches/dto/match.dto';
import type { Json, TestServer } from './test-server';
import { createUser } from './users';

export type TestMatch = Json<MatchDto>;
type Member = { id: string };

/** A tennis or padel win for the first team. */
const STRAIGHT_SETS: PeriodTable = [
  [6, 6],
  [4, 3],
];

/** Returns the request body for a competitive tennis match one day ahead. */
export function buildNewMatch(
  server: TestServer,
  teams: Member[][],
  fields: Partial<NewMatchInput> = {},
): NewMatchInput {
  const sport = fields.sport ?? 'tennis';
  return {
    sport,
    format: SPORT_CATALOGUE[sport].matchFormats[0],
    mode: 'competitive',
    scheduledAt: addMilliseconds(server.getDate(), DAY_MS).toISOString(),
    teams: teams.map((members) => ({ memberIds: members.map(({ id }) => id) })),
    ...fields,
  };
}

/** The first member of the first team is the organiser. */
export function createMatch(
  server: TestServer,
  teams: Member[][],
  fields?: Partial<NewMatchInput>,
): Promise<TestMatch> {
  return server.fetchBody<MatchDto>(
    teams[0]?.[0] ?? null,
    'post',
    '/matches',
    buildNewMatch(server, teams, fields),
  );
}

export function getMatch(server: TestServer, viewer: Member, match: Member): Promise<TestMatch> {
  return server.fetchBody<MatchDto>(viewer, 'get', `/matches/${match.id}`);
}

/** Posts to `/matches/{id}/<action>`, which must succeed. */
export function runMatchAction(
  server: TestServer,
  user: Member,
  match: Member,
  action: string,
  body?: object,
): Promise<TestMatch> {
  return server.fetchBody<MatchDto>(user, 'post', `/matches/${match.id}/${action}`, body);
}

/** Posts to `/matches/{id}/<action>`, and returns the status with the error code, if any. */
export async function attemptMatchAction(
  server: TestServer,
  user: Member,
  match: Member,
  action: string,
  body?: object,
) {
  const response = await server.sendRequest(user, 'post', `/matches/${match.id}/${action}`, body);
  return { status: response.status, code: response.body.code };
}

export function buildResult(
  periods = STRAIGHT_SETS,
  fields: { outcome?: MatchOutcome; winnerTeamIndex?: number } = {},
) {
  return { score: periods.map((row) => ({ periods: row })), ...fields };
}

export async function listMatchIds(server: TestServer, viewer: Member, path: string): Promise<string[]> {
  const { items } = await server.fetchBody<Page<MatchDto>>(viewer, 'get', path);
  return items.map(({ id }) => id);
}

export interface PlayOptions {
  sport?: Sport;
  mode?: MatchMode;
  /** Default: `STRAIGHT_SETS`. */
  periods?: PeriodTable;
  outcome?: MatchOutcome;
  winnerTeamIndex?: number;
  /** Default: the current time. */
  playedAt?: Date | string;
  /** False leaves the result submitted, with no opponent having accepted. */
  isConfirmed?: boolean;
}

/** The first team creates a match and submits the result, by default as the winner; the second confirms it. */
export async function playMatch(
  server: TestServer,
  firstTeam: Member | Member[],
  secondTeam: Member | Member[],
  options: PlayOptions = {},
): Promise<TestMatch> {
  const {
    sport = 'tennis',
    mode = 'competitive',
    periods,
    playedAt,
    isConfirmed = true,
    ...resultFields
  } = options;
  const teams = [[firstTeam].flat(), [secondTeam].flat()];
  const [organiser, approver] = teams.map(([member]) => member);
  if (!organiser || !approver) throw new Error('firstTeam and secondTeam must each have a member');

  const scheduledAt = new Date(playedAt ?? server.getDate()).toISOString();
  const match = await createMatch(server, teams, { sport, mode, scheduledAt });
  const submitted = await runMatchAction(
    server,
    organiser,
    match,
    'result',
    buildResult(periods, resultFields),
  );
  return isConfirmed ? runMatchAction(server, approver, match, 'confirm') : submitted;
}

/** The opponent accepts an invitation, and the organiser submits a win. */
export async function submitAcceptedMatch(
  server: TestServer,
  organiser: Member,
  opponent: Member,
): Promise<TestMatch> {
  const match = await createMatch(server, [[organiser], [opponent]]);
  await runMatchAction(server, opponent, match, 'accept');
  return runMatchAction(server, organiser, match, 'result', buildResult());
}

export function listAcceptances(match: TestMatch): boolean[] {
  return match.teams.flatMap(({ members }) => members.map(({ hasAccepted }) => hasAccepted));
}

/** Creates three users. The first is named Ana Reis, for the tests of notification texts. */
export function createPlayers(server: TestServer) {
  return Promise.all([
    createUser(server, { displayName: 'Ana Reis' }),
    createUser(server),
    createUser(server),
  ]);
}
