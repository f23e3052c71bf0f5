import { getFirstName, summarizeChallengeRules } from '@outdo/domain';
import { useWindowDimensions } from 'react-native';
import { useOpenChallenge } from '../../../components/challenges/useOpenChallenge';
import { Avatar, Button, Card, Column, IconButton, ListRow, Row } from '../../../components/ui';
import { useToast } from '../../../hooks/useAppContext';
import { useJoinChallenge } from '../../../hooks/useChallengeActions';
import type { Challenge } from '../../../models/challenge.model';
import { colors, spacing, withOpacity } from '../../../theme';
import { useDeclineInvitation } from '../useDeclineInvitation';

/** Below this width, the answers move under the text. */
const MIN_TEXT_WIDTH = 195;

export function InvitationCard({ challenge }: { challenge: Challenge }) {
  const openChallenge = useOpenChallenge();
  const { fontScale } = useWindowDimensions();
  const showToast = useToast();
  const join = useJoinChallenge(challenge.id);
  const declineInvitation = useDeclineInvitation(challenge);

  const acceptInvitation = () => {
    join.mutate();
    showToast({
      message: `You're in ${challenge.title}`,
      tone: 'success',
      action: { label: 'Open', onPress: () => openChallenge(challenge.id) },
    });
  };

  return (
    <Card padding={0} borderColor={withOpacity(colors.accent, 0.5)} style={{ paddingHorizontal: spacing.md }}>
      <Row isWrapping justify="flex-end" style={{ columnGap: spacing.xs }}>
        <Column style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <ListRow
            leading={<Avatar user={challenge.inviter} />}
            title={describeInvitation(challenge)}
            subtitle={summarizeChallengeRules(challenge)}
            onPress={() => openChallenge(challenge.id)}
            trailing={null}
          />
        </Column>
        <Row gap={6} style={{ paddingVertical: spacing.md }}>
          <IconButton icon="close" label="Decline" onPress={declineInvitation} />
          <Button
            label="Accept"
            isSmall
            onPress={acceptInvitation}
            style={{ paddingHorizontal: spacing.md }}
          />
        </Row>
      </Row>
    </Card>
  );
}

export function describeInvitation({ inviter }: Challenge): string {
  return inviter ? `${getFirstName(inviter.displayName)} challenged you` : "You're invited";
}
