import { formatChallengeValue, formatOrdinal } from '@outdo/domain';
import type { Challenge } from '../../models/challenge.model';
import { colors } from '../../theme';
import { Icon, ListRow, Row, Stat } from '../ui';
import { describeParticipants, describeTiming } from './challengeText';
import { SportTile } from './SportTile';
import { useOpenChallenge } from './useOpenChallenge';

/** A joined challenge with the viewer's rank, for a `ListCard`. */
export function ChallengeRow({ challenge }: { challenge: Challenge }) {
  const openChallenge = useOpenChallenge();
  const { rank, value } = challenge.viewerEntry ?? {};
  const standing = value ? formatChallengeValue(challenge.type, value) : describeParticipants(challenge);
  return (
    <ListRow
      leading={<SportTile sport={challenge.sport} />}
      title={challenge.title}
      subtitle={`${standing} · ${describeTiming(challenge)}`}
      onPress={() => openChallenge(challenge.id)}
      trailing={
        rank ? (
          <Row gap={6}>
            {challenge.isWinner && <Icon name="trophy" size={16} color={colors.gold} />}
            <Stat
              value={formatOrdinal(rank)}
              unit={`of ${challenge.participantCount}`}
              variant="cardTitleSmall"
            />
          </Row>
        ) : undefined
      }
    />
  );
}
