import { formatCount, HOUR_MS, MATCH_LIMITS } from '@outdo/domain';
import type { Match } from '../../../models/match.model';
import { formatDay, formatTimeAgo } from '../../../utils/dates';
import {
  describeLocation,
  describeOpponents,
  describeTeam,
  formatMatchDate,
  getShortName,
} from '../../../utils/matchText';

interface MatchHeadline {
  title: string;
  subtitle: string;
}

const CANCELLATION_MESSAGES: Record<NonNullable<Match['cancellationReason']>, string> = {
  organiser: 'The organiser called it off.',
  noOpponent: 'A player dropped out, so it can’t go ahead.',
  denied: 'One side says they didn’t play this match.',
  disputeExpired: `The disputed score wasn’t corrected within ${MATCH_LIMITS.disputeExpiryDays} days.`,
};

export function getMemberName(match: Match, userId: string | null, viewerId: string): string {
  return getShortName(match.findMember(userId)?.user, viewerId);
}

/** "70 hours", "6 days" */
export function formatTimeLeft(deadline: Date): string {
  const hours = Math.max(1, Math.round((deadline.getTime() - Date.now()) / HOUR_MS));
  return hours > MATCH_LIMITS.autoConfirmationHours
    ? formatCount(Math.round(hours / 24), 'day')
    : formatCount(hours, 'hour');
}

function describeScheduledStatus(match: Match, viewerId: string): string {
  const organiserName = getMemberName(match, match.organiserId, viewerId);
  const invitees = match.members.filter(({ hasAccepted }) => !hasAccepted);
  if (match.allowsAction('answerProposal')) return 'Can you make the new time?';
  if (match.hasInvitationFor(viewerId)) return `${organiserName} invited you to play`;
  if (match.hasStarted())
    return match.allowsAction('submitResult') ? 'Played it? Enter the score.' : 'This game has started';
  if (!match.isViewerParticipant) return `Open game, posted by ${organiserName}`;
  if (match.vacancyCount > 0) return `Waiting for ${formatCount(match.vacancyCount, 'more player')}`;
  if (invitees.length === 0) return 'Everyone is in. Game on.';
  return `Waiting for ${describeTeam({ members: invitees }, viewerId)} to accept`;
}

function describeResult(match: Match, viewerId: string): string {
  const winningTeam = match.teams[match.winnerTeamIndex ?? -1];
  if (match.outcome === 'unfinished') return 'Out of time';
  if (match.viewerResult === 'win') return 'You won';
  return winningTeam ? `${describeTeam(winningTeam, viewerId)} won` : 'A draw';
}

export function getMatchHeadline(match: Match, viewerId: string): MatchHeadline {
  const addLocation = (text: string) => [text, describeLocation(match)].filter(Boolean).join(' · ');
  const submitterName = getMemberName(match, match.submittedBy, viewerId);
  const submission = addLocation(
    `${submitterName} entered it ${formatTimeAgo(match.submittedAt ?? match.scheduledAt)}`,
  );
  if (match.allowsAction('confirm')) return { title: 'Is this the score?', subtitle: submission };

  switch (match.state) {
    case 'scheduled':
      return {
        title: formatMatchDate(match.scheduledAt),
        subtitle: describeScheduledStatus(match, viewerId),
      };
    case 'submitted':
      return {
        title: 'Score sent',
        subtitle: `Waiting for ${describeOpponents(match.listOpposingTeams(match.viewerTeamIndex ?? 0), viewerId)} to confirm`,
      };
    case 'disputed':
      return { title: 'Score disputed', subtitle: submission };
    case 'confirmed':
      return {
        title: describeResult(match, viewerId),
        subtitle: addLocation(`Confirmed · ${formatDay(match.playedAt ?? match.scheduledAt)}`),
      };
    case 'cancelled':
      return { title: 'Cancelled', subtitle: CANCELLATION_MESSAGES[match.cancellationReason ?? 'organiser'] };
  }
}
