import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Header, IconButton, type MenuItem, MenuSheet } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { Match } from '../../../models/match.model';
import { canShareLink } from './MatchFooter';
import { ProposeTimeSheet } from './ProposeTimeSheet';
import { useMatchCommands } from './useMatchCommands';

export function MatchHeader({ match }: { match: Match }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const commands = useMatchCommands(match);
  const [openSheet, setOpenSheet] = useState<'menu' | 'proposal'>();
  const closeSheet = (sheet: typeof openSheet) => () =>
    setOpenSheet((current) => (current === sheet ? undefined : current));
  const hasInvitation = match.hasInvitationFor(userId);
  const matchId = match.id;

  const menuItems: (MenuItem | false)[] = [
    hasInvitation &&
      match.allowsAction('submitResult') && {
        label: 'Enter score',
        icon: 'keypad-outline',
        onPress: commands.openScoreEntry,
      },
    match.allowsAction('edit') && {
      label: 'Change time or place',
      icon: 'create-outline',
      onPress: () => navigation.navigate('MatchEdit', { matchId }),
    },
    match.allowsAction('proposeTime') && {
      label: 'Propose another time',
      icon: 'time-outline',
      onPress: () => setOpenSheet('proposal'),
    },
    canShareLink(match) && { label: 'Share link', icon: 'share-outline', onPress: commands.shareLink },
    match.allowsAction('leave') && {
      label: hasInvitation ? 'Decline invitation' : 'Leave match',
      icon: 'exit-outline',
      isDestructive: true,
      onPress: commands.leaveMatch,
    },
    match.allowsAction('cancel') && {
      label: 'Cancel match',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: commands.cancelMatch,
    },
  ];

  return (
    <>
      <Header>
        {match.isViewerParticipant && match.participantIds.length > 1 && (
          <IconButton
            icon="chatbubble-outline"
            label="Message the players"
            onPress={() => navigation.dispatch(StackActions.push('Conversation', { matchId }))}
          />
        )}
        {menuItems.some(Boolean) && (
          <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpenSheet('menu')} />
        )}
      </Header>
      <MenuSheet
        title="This match"
        items={menuItems}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet('menu')}
      />
      {openSheet === 'proposal' && <ProposeTimeSheet match={match} onClose={closeSheet('proposal')} />}
    </>
  );
}
