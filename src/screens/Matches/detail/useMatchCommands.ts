import { getFirstName, SPORT_CATALOGUE } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation, useGateways } from '../../../hooks/useAppContext';
import { useMatchMutation } from '../../../hooks/useMatches';
import { listMemberUsers, type Match } from '../../../models/match.model';
import type { UserSummary } from '../../../models/user.model';
import type { MatchRoutes } from '../../../routes/match.routes';
import type { Confirmation } from '../../../store/overlay.store';
import { formatMatchDate } from '../../../utils/matchText';

function createRematchParams(match: Match, viewerId: string): MatchRoutes['MatchForm'] {
  const { sport, format, setFormat, maxSetCount, mode, teamSize } = match;
  const otherUsers = listMemberUsers(match.members).filter(({ id }) => id !== viewerId);
  const isTeammate = ({ id }: UserSummary) => match.findTeamIndex(id) === match.viewerTeamIndex;
  return {
    sport,
    venue: match.venue ?? undefined,
    locationName: match.locationName ?? undefined,
    rematch: {
      format,
      setFormat,
      maxSetCount,
      mode,
      teamSize,
      teammates: otherUsers.filter(isTeammate),
      opponents: otherUsers.filter((user) => !isTeammate(user)),
    },
  };
}

/** The commands that the detail screen offers from several controls. The destructive ones ask first. */
export function useMatchCommands(match: Match) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { share } = useGateways();
  const requestConfirmation = useConfirmation();
  const leave = useMatchMutation((matches) => matches.leaveMatch(match.id), {
    onSuccess: () => navigation.goBack(),
  });
  const cancel = useMatchMutation((matches) => matches.cancelMatch(match.id));
  const deny = useMatchMutation((matches) => matches.denyResult(match.id));
  const remove = useMatchMutation((matches, removedId: string) =>
    matches.removeParticipant(match.id, removedId),
  );

  const runIfConfirmed = (confirmation: Confirmation, runCommand: () => void) => {
    void requestConfirmation({ ...confirmation, isDestructive: true }).then(
      (isConfirmed) => isConfirmed && runCommand(),
    );
  };

  return {
    leaveMatch: () =>
      runIfConfirmed(
        match.hasInvitationFor(userId)
          ? {
              title: 'Decline the invitation?',
              message: 'The organiser is told that you can’t play.',
              confirmLabel: 'Decline',
              cancelLabel: 'Not now',
            }
          : {
              title: 'Leave this match?',
              message: 'You give up your spot, and the others are told.',
              confirmLabel: 'Leave',
              cancelLabel: 'Stay in',
            },
        leave.mutate,
      ),
    cancelMatch: () =>
      runIfConfirmed(
        {
          title: 'Cancel this match?',
          message: 'Everyone in it is told. This can’t be undone.',
          confirmLabel: 'Cancel match',
          cancelLabel: 'Keep it',
        },
        cancel.mutate,
      ),
    denyResult: () =>
      runIfConfirmed(
        {
          title: 'You didn’t play this?',
          message: 'The match is cancelled, and its score counts for nobody.',
          confirmLabel: 'Cancel match',
          cancelLabel: 'Go back',
        },
        deny.mutate,
      ),
    removeParticipant: ({ id, displayName }: UserSummary) =>
      runIfConfirmed(
        {
          title: `Remove ${getFirstName(displayName)}?`,
          message: 'They are told, and can only come back if you invite them.',
          confirmLabel: 'Remove',
        },
        () => remove.mutate(id),
      ),
    shareLink: () =>
      void share.shareText(
        `${SPORT_CATALOGUE[match.sport].label} · ${formatMatchDate(match.scheduledAt)}. Join the game on Outdo: ${match.shareUrl}`,
      ),
    openScoreEntry: () => navigation.dispatch(StackActions.push('ScoreEntry', { matchId: match.id })),
    openRematch: () =>
      navigation.dispatch(StackActions.push('MatchForm', createRematchParams(match, userId))),
  };
}
