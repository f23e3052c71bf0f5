import { SPORT_CATALOGUE } from '@outdo/domain';
import type { Page } from '@playwright/test';
import type { MatchResultSubmission, NewMatch } from '../../src/services/matches.service';
import type { TestAthlete } from './api';
import { fillField } from './fixtures';

const STRAIGHT_SETS = [
  [6, 6],
  [4, 3],
];

type MatchFields = Partial<Omit<NewMatch, 'teams'>>;

/** Creates a competitive tennis match for tomorrow. The first member of the first team is the organiser. */
export function createMatch(
  teams: [[TestAthlete, ...TestAthlete[]], ...TestAthlete[][]],
  fields: MatchFields = {},
) {
  const sport = fields.sport ?? 'tennis';
  return teams[0][0].api.post('/matches', {
    body: {
      sport,
      format: SPORT_CATALOGUE[sport].matchFormats[0],
      mode: 'competitive',
      scheduledAt: new Date(Date.now() + 24 * 3600_000).toISOString(),
      teams: teams.map((members) => ({ memberIds: members.map(({ id }) => id) })),
      ...fields,
    },
  });
}

/** `periods` has one row per team. By default the first team wins 6-4 6-3. */
export function submitResult(
  athlete: TestAthlete,
  { id }: { id: string },
  periods = STRAIGHT_SETS,
  fields: Omit<MatchResultSubmission, 'score'> = {},
) {
  return athlete.api.post('/matches/{id}/result', {
    path: { id },
    body: { score: periods.map((row) => ({ periods: row })), ...fields },
  });
}

/** `winner` creates a match and submits the result, which `loser` confirms. */
export async function playMatch(
  winner: TestAthlete,
  loser: TestAthlete,
  { periods, ...fields }: MatchFields & { periods?: number[][] } = {},
) {
  const { id } = await submitResult(winner, await createMatch([[winner], [loser]], fields), periods);
  return loser.api.post('/matches/{id}/confirm', { path: { id } });
}

/** Types sets on the score entry screen, each as the viewer's score and then the opponent's. */
export async function fillSets(page: Page, opponentName: string, sets: [number, number][]): Promise<void> {
  for (const [setIndex, [ownScore, opponentScore]] of sets.entries()) {
    await fillField(page, `Set ${setIndex + 1}, You`, String(ownScore));
    await fillField(page, `Set ${setIndex + 1}, ${opponentName}`, String(opponentScore));
  }
}
