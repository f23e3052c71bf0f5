import { useState } from 'react';
import { Lineup, useJoinMatch } from '../../../components/matches';
import { Card, MenuSheet } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useMatchMutation } from '../../../hooks/useMatches';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import type { Match } from '../../../models/match.model';
import type { UserSummary } from '../../../models/user.model';
import { spacing } from '../../../theme';
import { ParticipantPickerSheet } from '../form/ParticipantPickerSheet';
import { useMatchCommands } from './useMatchCommands';

export function MatchLineupCard({ match }: { match: Match }) {
  const { userId } = useAccount();
  const openAthlete = useOpenAthlete();
  const { removeParticipant } = useMatchCommands(match);
  const { teams, vacancyAction } = useJoinMatch(match);
  const [selectedUser, setSelectedUser] = useState<UserSummary>();
  const [invitedTeamIndex, setInvitedTeamIndex] = useState<number>();
  const invite = useMatchMutation((matches, invitee: { userId: string; teamIndex: number }) =>
    matches.inviteParticipant(match.id, invitee),
  );

  const selectMember = (user: UserSummary) =>
    match.allowsAction('removeParticipant') && user.id !== userId
      ? setSelectedUser(user)
      : openAthlete(user.id);

  return (
    <Card gap={spacing.md}>
      <Lineup
        teams={teams}
        teamSize={match.teamSize}
        vacancyAction={
          match.allowsAction('invite') ? { label: 'Invite', onPress: setInvitedTeamIndex } : vacancyAction
        }
        onPressMember={selectMember}
      />
      {selectedUser && (
        <MenuSheet
          title={selectedUser.displayName}
          isOpen
          onClose={() => setSelectedUser(undefined)}
          items={[
            { label: 'View profile', icon: 'person-outline', onPress: () => openAthlete(selectedUser.id) },
            {
              label: 'Remove from the match',
              icon: 'person-remove-outline',
              isDestructive: true,
              onPress: () => removeParticipant(selectedUser),
            },
          ]}
        />
      )}
      {invitedTeamIndex !== undefined && (
        <ParticipantPickerSheet
          title="Invite a player"
          excludedIds={match.participantIds}
          maxCount={1}
          value={[]}
          onChange={([invitee]) =>
            invitee && invite.mutate({ userId: invitee.id, teamIndex: invitedTeamIndex })
          }
          onClose={() => setInvitedTeamIndex(undefined)}
        />
      )}
    </Card>
  );
}
