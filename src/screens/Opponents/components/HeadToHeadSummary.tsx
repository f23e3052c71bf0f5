import { formatCount, formatWinProbability, getFirstName } from '@outdo/domain';
import { View } from 'react-native';
import { ComparisonBar } from '../../../components/opponents';
import { Avatar, Card, Column, Row, Stat, Text, Touchable } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import { countRecordMatches, type MatchRecord, type SportHeadToHead } from '../../../models/opponent.model';
import type { UserSummary } from '../../../models/user.model';
import { colors, spacing } from '../../../theme';

/** A longer record in the largest type leaves no room for the avatars on a narrow phone. */
const MAX_SHORT_RECORD_LENGTH = 3;

export function RecordComparison({ opponent, record }: { opponent: UserSummary; record: MatchRecord }) {
  const currentUser = useCurrentUser();
  const opponentName = getFirstName(opponent.displayName);
  const matchCount = countRecordMatches(record);
  const recordText = `${record.winCount}–${record.lossCount}`;
  const isLongRecord = recordText.length > MAX_SHORT_RECORD_LENGTH;
  const details = [
    matchCount > 0
      ? formatCount(matchCount, 'competitive match', 'competitive matches')
      : 'Only competitive matches count',
    record.drawCount > 0 && formatCount(record.drawCount, 'draw'),
  ];
  return (
    <Column gap={spacing.sm} align="center">
      <Row gap={spacing.sm} align="flex-start" style={{ alignSelf: 'stretch' }}>
        <PlayerBadge user={currentUser} name="You" color={colors.accent} />
        <Text
          variant={isLongRecord ? 'hero' : 'liveMetric'}
          maxFontSizeMultiplier={1}
          style={{ flexShrink: 0, marginTop: isLongRecord ? spacing.lg : 0 }}
        >
          {recordText}
        </Text>
        <PlayerBadge user={opponent} name={opponentName} color={colors.opponent} />
      </Row>
      <Column>
        <Text variant="cardTitleSmall" align="center" role="heading">
          {describeLead(record, opponentName)}
        </Text>
        <Text variant="secondary" align="center">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Column>
  );
}

function describeLead(record: MatchRecord, opponentName: string): string {
  const lead = record.winCount - record.lossCount;
  if (lead === 0) return countRecordMatches(record) === 0 ? 'All to play for' : 'All square';
  return lead > 0 ? `You lead by ${lead}` : `${opponentName} leads by ${-lead}`;
}

function PlayerBadge({ user, name, color }: { user: UserSummary; name: string; color: string }) {
  const openAthlete = useOpenAthlete();
  return (
    <Touchable
      aria-label={`Open the profile of ${user.displayName}`}
      onPress={() => openAthlete(user.id)}
      style={{ flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm }}
    >
      <Avatar user={user} size={64} ringColor={color} />
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Renders nothing when the opponent's rating is hidden. */
export function RatingComparison({
  opponent,
  comparison,
}: {
  opponent: UserSummary;
  comparison: SportHeadToHead;
}) {
  const { viewerRating, rating, winProbability } = comparison;
  if (rating === null || winProbability === null) return null;
  return (
    <Card gap={spacing.md}>
      <Row justify="space-between" gap={spacing.md}>
        <Stat value={viewerRating} label="Your rating" color={colors.accent} />
        <View style={{ flexShrink: 1 }}>
          <Stat
            value={rating}
            label={`${getFirstName(opponent.displayName)}'s rating`}
            color={colors.opponent}
            align="right"
          />
        </View>
      </Row>
      <ComparisonBar viewerFraction={winProbability} />
      <Text variant="secondary" align="center">
        {`Your chance of winning: ${formatWinProbability(winProbability)}`}
      </Text>
    </Card>
  );
}
