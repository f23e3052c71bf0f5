import { type ChallengeExclusionReason, findFastestEffort, getSubmissionDeadline } from '@outdo/domain';
import { findProcessedTrack } from '../activities/activity-tracks.repository';
import type { Executor } from '../common/database';
import type { CountedSource } from './contributions.repository';
import type { ChallengeSource } from './dto/progress.dto';
import type { Challenge } from './entities/challenge.entity';
import {
  type ActivitySourceRow,
  listActivitySources,
  listMatchSources,
  type MatchSourceRow,
  type SourceFilter,
  type SourceRow,
} from './sources.repository';

/** The share of a `bestTime` distance that an activity must cover. */
const MIN_DISTANCE_RATIO = 0.99;

type EvaluatedSource = ChallengeSource & Pick<SourceRow, 'rankBefore' | 'rankAfter'>;

/** A source's value, or the reason why it has none. */
type Evaluation = number | ChallengeExclusionReason;

/** Decides, newest first, whether each of the user's activities or matches in the window counts. */
export async function evaluateSources(
  executor: Executor,
  challenge: Challenge,
  userId: string,
  filter: SourceFilter = {},
): Promise<EvaluatedSource[]> {
  if (challenge.type === 'matchWins') {
    const matches = await listMatchSources(executor, challenge, userId, filter);
    return matches.map((match) => toEvaluatedSource(match, null, evaluateMatch(challenge, match)));
  }
  const sources: EvaluatedSource[] = [];
  for (const activity of await listActivitySources(executor, challenge, userId, filter)) {
    sources.push(
      toEvaluatedSource(activity, activity.distanceM, await evaluateActivity(executor, challenge, activity)),
    );
  }
  return sources;
}

export function filterCountedSources(sources: EvaluatedSource[]): CountedSource[] {
  return sources.flatMap(({ id, occurredAt, value }) => (value === null ? [] : [{ id, occurredAt, value }]));
}

async function evaluateActivity(
  executor: Executor,
  challenge: Challenge,
  activity: ActivitySourceRow,
): Promise<Evaluation> {
  const isFinal = challenge.finalizedAt !== null;
  const visibilityReason = findVisibilityReason(challenge, activity);
  if (isFinal && activity.storedValue !== null) return visibilityReason ?? activity.storedValue;

  // The visibility comes last, so that it is the reason only when changing it would make the activity count.
  const requiredDistanceM = challenge.type === 'bestTime' ? challenge.targetValue : null;
  if (activity.createdAt >= getSubmissionDeadline(challenge)) return 'tooLate';
  if (activity.exclusionReason) return activity.exclusionReason;
  if (requiredDistanceM && activity.distanceM < requiredDistanceM * MIN_DISTANCE_RATIO) return 'tooShort';
  if (visibilityReason) return visibilityReason;
  if (isFinal) return 'resultsFinal';
  if (!requiredDistanceM) return activity.distanceM;

  // A track never changes, so its effort is calculated only once.
  if (activity.storedValue !== null) return activity.storedValue;
  const track = await findProcessedTrack(executor, activity.id);
  return (track && findFastestEffort(track, requiredDistanceM)) ?? 'unreliableTime';
}

function findVisibilityReason(
  { access }: Challenge,
  { visibility }: ActivitySourceRow,
): ChallengeExclusionReason | null {
  if (visibility === 'private') return 'private';
  return visibility === 'followers' && access === 'public' ? 'followersOnly' : null;
}

function evaluateMatch(challenge: Challenge, match: MatchSourceRow): Evaluation {
  if (match.storedValue !== null) return match.storedValue;
  if (match.mode === 'friendly') return 'friendly';
  if (match.result === 'loss' || match.result === 'draw') return match.result;
  if (match.firstSubmittedAt >= getSubmissionDeadline(challenge)) return 'tooLate';
  if (challenge.finalizedAt) return 'resultsFinal';
  if (match.state !== 'confirmed') return 'unconfirmed';
  if (!match.isVerified) return 'unaccepted';
  return match.result === 'win' ? 1 : 'unfinished';
}

function toEvaluatedSource(
  row: SourceRow,
  distanceM: number | null,
  evaluation: Evaluation,
): EvaluatedSource {
  const { id, title, occurredAt, rankBefore, rankAfter } = row;
  const outcome =
    typeof evaluation === 'number'
      ? { value: evaluation, exclusionReason: null }
      : { value: null, exclusionReason: evaluation };
  return { id, title, occurredAt, distanceM, rankBefore, rankAfter, ...outcome };
}
