import { listLevelsInRange } from '@outdo/domain';
import { ApiError } from '../common/errors';
import {
  countVacancies,
  findParticipant,
  hasOpposingTeams,
  hasPendingProposal,
  listSubmitterOpponents,
} from './match-state';
import type { MatchRow, ParticipantRow } from './match.sql';

export const MATCH_ACTIONS = [
  'accept',
  'leave',
  'proposeTime',
  'answerProposal',
  'join',
  'invite',
  'removeParticipant',
  'edit',
  'cancel',
  'submitResult',
  'confirm',
  'dispute',
  'deny',
] as const;
export type MatchAction = (typeof MATCH_ACTIONS)[number];

interface Attempt {
  match: MatchRow;
  userId: string;
  participant: ParticipantRow | undefined;
  now: Date;
}

interface Precondition {
  status: 403 | 409;
  code: string;
  message: string;
  isMet: (attempt: Attempt) => boolean;
}

function definePrecondition(
  status: Precondition['status'],
  code: string,
  message: string,
  isMet: Precondition['isMet'],
): Precondition {
  return { status, code, message, isMet };
}

const isParticipant = definePrecondition(
  403,
  'not_match_participant',
  'the user is not a participant',
  ({ participant }) => participant !== undefined,
);
const isOrganiser = definePrecondition(
  403,
  'not_match_organiser',
  'the user is not the organiser',
  ({ match, userId }) => match.organiserId === userId,
);
const isNotOrganiser = definePrecondition(
  403,
  'match_organiser',
  'the organiser must edit or cancel the match instead',
  ({ match, userId }) => match.organiserId !== userId,
);
const isScheduled = definePrecondition(
  409,
  'match_not_scheduled',
  'state is not scheduled',
  ({ match }) => match.state === 'scheduled',
);
const hasProposal = definePrecondition(
  409,
  'no_time_proposal',
  'proposedScheduledAt is null or in the past',
  ({ match, now }) => hasPendingProposal(match, now),
);
const hasVacancy = definePrecondition(
  409,
  'match_full',
  'the match has reached participantCapacity',
  ({ match }) => countVacancies(match) > 0,
);

const isPublic = definePrecondition(
  403,
  'match_not_public',
  'access is not public',
  ({ match }) => match.access === 'public',
);
const isNewParticipant = definePrecondition(
  409,
  'already_match_participant',
  'the user is already a participant',
  ({ participant }) => participant === undefined,
);
const isInFuture = definePrecondition(
  409,
  'match_started',
  'scheduledAt is in the past',
  ({ match, now }) => match.scheduledAt > now,
);
const isNotRemoved = definePrecondition(
  403,
  'removed_from_match',
  'the organiser removed the user from this match',
  ({ match }) => !match.isViewerRemoved,
);
const isWithinLevelRange = definePrecondition(
  403,
  'level_out_of_range',
  "the user's level is outside minLevel to maxLevel",
  ({ match }) => match.viewerLevel === null || listLevelsInRange(match).includes(match.viewerLevel),
);

const acceptsResult = definePrecondition(
  409,
  'result_not_accepted',
  'state is neither scheduled nor disputed',
  ({ match }) => match.state === 'scheduled' || match.state === 'disputed',
);
const hasOpponent = definePrecondition(
  409,
  'match_without_opponent',
  'fewer than 2 teams have a member',
  ({ match }) => hasOpposingTeams(match.participants),
);
// Including every submitter keeps an organiser who lost from disputing the result and letting it expire.
const mayCorrectResult = definePrecondition(
  403,
  'not_result_corrector',
  'only the organiser or a submitter corrects a disputed result',
  ({ match, userId, participant }) =>
    match.state !== 'disputed' || match.organiserId === userId || participant?.hasSubmitted === true,
);
const opposesSubmitter = definePrecondition(
  403,
  'not_result_approver',
  "the user is in the submitter's team",
  ({ match, participant }) => participant?.teamIndex !== match.submitterTeamIndex,
);
const isSubmitted = definePrecondition(
  409,
  'result_not_pending',
  'state is not submitted',
  ({ match }) => match.state === 'submitted',
);
const awaitsApproval = definePrecondition(
  409,
  'result_not_pending',
  'the match has no result that awaits approval',
  ({ match }) => match.state === 'submitted' || (match.state === 'confirmed' && !match.isVerified),
);
const hasNoAcceptedOpponent = definePrecondition(
  409,
  'match_already_accepted',
  'an opponent of the submitter accepted the match',
  ({ match }) => !listSubmitterOpponents(match).some(({ hasAccepted }) => hasAccepted),
);

const PRECONDITIONS: Record<MatchAction, Precondition[]> = {
  accept: [isParticipant, isScheduled],
  leave: [isParticipant, isScheduled, isNotOrganiser],
  proposeTime: [isParticipant, isScheduled, isNotOrganiser],
  answerProposal: [isOrganiser, isScheduled, hasProposal],
  join: [isPublic, isNewParticipant, isScheduled, isInFuture, hasVacancy, isNotRemoved, isWithinLevelRange],
  invite: [isOrganiser, isScheduled, hasVacancy],
  removeParticipant: [isOrganiser, isScheduled],
  edit: [isOrganiser, isScheduled],
  cancel: [isOrganiser, isScheduled],
  submitResult: [isParticipant, acceptsResult, hasOpponent, mayCorrectResult],
  confirm: [isParticipant, opposesSubmitter, awaitsApproval],
  dispute: [isParticipant, opposesSubmitter, isSubmitted],
  deny: [isParticipant, opposesSubmitter, awaitsApproval, hasNoAcceptedOpponent],
};

function findUnmetPrecondition(
  action: MatchAction,
  match: MatchRow,
  userId: string,
  now: Date,
): Precondition | undefined {
  const attempt = { match, userId, now, participant: findParticipant(match, userId) };
  return PRECONDITIONS[action].find(({ isMet }) => !isMet(attempt));
}

export function listAllowedActions(match: MatchRow, userId: string, now: Date): MatchAction[] {
  return MATCH_ACTIONS.filter((action) => !findUnmetPrecondition(action, match, userId, now));
}

export function assertActionAllowed(action: MatchAction, match: MatchRow, userId: string, now: Date): void {
  const unmet = findUnmetPrecondition(action, match, userId, now);
  if (unmet) throw new ApiError(unmet.status, unmet.code, `${action} on match ${match.id}: ${unmet.message}`);
}
