import { formatLevelRange, listLevelsInRange } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useMatchMutation } from '../../../hooks/useMatches';
import type { Match } from '../../../models/match.model';
import { heights } from '../../../theme';
import { DisputeSheet } from './DisputeSheet';
import { ProposeTimeSheet } from './ProposeTimeSheet';
import { useMatchCommands } from './useMatchCommands';

interface FooterProps {
  match: Match;
}

/** Returns the buttons for the viewer's next step, or null when they can only wait or watch. */
export function renderMatchFooter(match: Match, viewerId: string) {
  if (!match.isViewerParticipant) return match.state === 'scheduled' ? <JoinButton match={match} /> : null;
  if (match.allowsAction('confirm')) return <ApprovalButtons match={match} />;
  if (match.allowsAction('answerProposal')) return <ProposalButtons match={match} />;
  if (match.hasInvitationFor(viewerId)) return <InvitationButtons match={match} />;
  if (match.state === 'confirmed' || match.state === 'cancelled') return <RematchButtons match={match} />;
  return match.allowsAction('submitResult') || canShareLink(match) ? <PlayButtons match={match} /> : null;
}

export function canShareLink(match: Match): boolean {
  return (
    match.shareUrl !== null && match.state === 'scheduled' && match.vacancyCount > 0 && !match.hasStarted()
  );
}

function JoinButton({ match }: FooterProps) {
  const ownLevel = useCurrentUser().sports.find(({ sport }) => sport === match.sport)?.level;
  const join = useMatchMutation((matches) => matches.joinMatch(match.id));
  const getLabel = () => {
    if (match.allowsAction('join')) return 'Join this game';
    if (match.vacancyCount === 0) return 'This game is full';
    if (match.hasStarted()) return 'This game has started';
    if (ownLevel && !listLevelsInRange(match).includes(ownLevel)) return `${formatLevelRange(match)} only`;
    return 'The organiser removed you';
  };
  return (
    <Button
      label={getLabel()}
      flex={1}
      isDisabled={!match.allowsAction('join')}
      isLoading={join.isPending}
      onPress={() => join.mutate()}
    />
  );
}

function InvitationButtons({ match }: FooterProps) {
  const [isProposing, setIsProposing] = useState(false);
  const { leaveMatch } = useMatchCommands(match);
  const accept = useMatchMutation((matches) => matches.acceptInvitation(match.id));
  return (
    <>
      <IconButton icon="close" label="Decline" size={heights.button} onPress={leaveMatch} />
      <Button label="Another time" variant="secondary" flex={1.5} onPress={() => setIsProposing(true)} />
      <Button label="Accept" flex={1} isLoading={accept.isPending} onPress={() => accept.mutate()} />
      {isProposing && <ProposeTimeSheet match={match} onClose={() => setIsProposing(false)} />}
    </>
  );
}

function ProposalButtons({ match }: FooterProps) {
  const decline = useMatchMutation((matches) => matches.declineProposal(match.id));
  const accept = useMatchMutation((matches) => matches.acceptProposal(match.id));
  return (
    <>
      <Button
        label="Keep my time"
        variant="secondary"
        flex={1}
        isLoading={decline.isPending}
        onPress={() => decline.mutate()}
      />
      <Button
        label="Accept new time"
        flex={1.2}
        isLoading={accept.isPending}
        onPress={() => accept.mutate()}
      />
    </>
  );
}

function PlayButtons({ match }: FooterProps) {
  const { shareLink, openScoreEntry } = useMatchCommands(match);
  const isDue = match.state === 'disputed' || match.hasStarted();
  return (
    <>
      {match.allowsAction('submitResult') && (
        <Button
          label={match.state === 'disputed' ? 'Correct the score' : 'Enter score'}
          variant={isDue ? 'primary' : 'secondary'}
          flex={1}
          onPress={openScoreEntry}
        />
      )}
      {canShareLink(match) && <Button label="Share link" icon="share-outline" flex={1} onPress={shareLink} />}
    </>
  );
}

function ApprovalButtons({ match }: FooterProps) {
  const [isDisputing, setIsDisputing] = useState(false);
  const { denyResult } = useMatchCommands(match);
  const confirm = useMatchMutation((matches) => matches.confirmResult(match.id));
  return (
    <>
      {match.allowsAction('dispute') ? (
        <Button label="That’s not right" variant="secondary" flex={1} onPress={() => setIsDisputing(true)} />
      ) : (
        <Button label="I didn’t play this" variant="secondary" flex={1} onPress={denyResult} />
      )}
      <Button label="Confirm score" flex={1} isLoading={confirm.isPending} onPress={() => confirm.mutate()} />
      <DisputeSheet
        match={match}
        isOpen={isDisputing}
        onClose={() => setIsDisputing(false)}
        onDeny={denyResult}
      />
    </>
  );
}

function RematchButtons({ match }: FooterProps) {
  const navigation = useNavigation();
  const { openRematch } = useMatchCommands(match);
  return (
    <>
      {match.isVerified && (
        <Button
          label="Post result"
          variant="secondary"
          flex={1}
          onPress={() => navigation.navigate('PostComposer', { matchId: match.id })}
        />
      )}
      <Button
        label={match.state === 'confirmed' ? 'Rematch' : 'Set it up again'}
        icon="refresh"
        flex={1}
        onPress={openRematch}
      />
    </>
  );
}
