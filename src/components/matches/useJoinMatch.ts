import { useCurrentUser } from '../../hooks/useAccount';
import { useMatchMutation } from '../../hooks/useMatches';
import type { Match } from '../../models/match.model';
import type { LineupTeam } from './Lineup';

/** `teams` includes the viewer while the request is pending, and no longer once it has failed. */
export function useJoinMatch(match: Match, onJoined?: () => void) {
  const user = useCurrentUser();
  const join = useMatchMutation((matches, teamIndex: number) => matches.joinMatch(match.id, teamIndex), {
    onSuccess: onJoined,
  });
  const pendingTeamIndex = join.isPending && !match.isViewerParticipant ? join.variables : undefined;
  const teams: LineupTeam[] = match.teams.map((team, teamIndex) =>
    teamIndex === pendingTeamIndex
      ? { ...team, members: [...team.members, { user, hasAccepted: true }] }
      : team,
  );
  const canJoin = match.allowsAction('join') && !join.isPending;
  return {
    teams,
    vacancyAction: canJoin
      ? { label: 'Join', onPress: (teamIndex: number) => join.mutate(teamIndex) }
      : undefined,
  };
}
