import { calculateScoreTotals, calculateTeamResults, type MatchResult } from '@outdo/domain';
import type { Context } from '../common/context';
import { toUserSummary } from '../users/user.mapper';
import type { MatchDto } from './dto/match.dto';
import type { Match } from './entities/match.entity';
import { listAllowedActions } from './match-permissions';
import {
  findParticipant,
  getMatchPath,
  getParticipantCapacity,
  getResponseDeadline,
  hasPendingProposal,
  listTeamMembers,
  listUserIds,
  NO_PROPOSAL,
} from './match-state';
import type { MatchRow } from './match.sql';

/** Returns each team's result according to the submitted score, or no elements without one. */
export function listTeamResults(match: Match): (MatchResult | null)[] {
  const { periods, outcome, winnerTeamIndex } = match;
  return periods && outcome ? calculateTeamResults(match, { periods, outcome, winnerTeamIndex }) : [];
}

function toScore(match: Match): MatchDto['score'] {
  const periodTable = match.periods ?? [];
  const totals = calculateScoreTotals(match, periodTable);
  return periodTable.map((periods, team) => ({ team, periods, total: totals[team] ?? 0 }));
}

/** The organiser sees every invitation, since only they can withdraw one. */
function removeHiddenParticipants(match: MatchRow, viewerId: string): MatchRow {
  if (match.organiserId === viewerId) return match;
  return {
    ...match,
    participants: match.participants.filter(({ isHiddenFromViewer }) => !isHiddenFromViewer),
  };
}

/** `fullRow` must have been selected for the same `viewerId`. The response schema removes its other columns. */
export function toMatch(
  fullRow: MatchRow,
  viewerId: string,
  { mediaUrls, clock, config }: Context,
): MatchDto {
  const row = removeHiddenParticipants(fullRow, viewerId);
  const now = clock.getCurrentDate();
  const viewer = findParticipant(row, viewerId);
  const canViewArrangements = viewer !== undefined || row.state === 'scheduled';
  const teamResults = listTeamResults(row);
  return {
    ...row,
    ...(!hasPendingProposal(row, now) && NO_PROPOSAL),
    participantIds: listUserIds(row.participants),
    participantCapacity: getParticipantCapacity(row),
    teams: row.teamNames.map((name, teamIndex) => {
      const members = listTeamMembers(row, teamIndex);
      return {
        name,
        memberIds: listUserIds(members),
        members: members.map(({ user, hasAccepted }) => ({
          user: user && toUserSummary(user, mediaUrls),
          hasAccepted,
        })),
        result: teamResults[teamIndex] ?? null,
      };
    }),
    locationName: canViewArrangements ? row.locationName : null,
    note: canViewArrangements ? row.note : null,
    shareUrl: row.access === 'public' ? `${config.PUBLIC_URL}${getMatchPath(row.id)}/share` : null,
    score: toScore(row),
    responseDeadline: getResponseDeadline(row),
    viewerTeamIndex: viewer?.teamIndex ?? null,
    viewerCityId: viewer?.cityId ?? null,
    viewerActions: listAllowedActions(row, viewerId, now),
  };
}
