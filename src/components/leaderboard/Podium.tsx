import { formatOrdinal } from '@outdo/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { LeaderboardEntry } from '../../models/leaderboard.model';
import type { UserSummary } from '../../models/user.model';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { Avatar, Row, Stat, Text, Touchable } from '../ui';
import { describeEntryForScreenReader, type FormatValue, getEntryName } from './LeaderboardRow';

export const PODIUM_SIZE = 3;
/** Entry indexes from left to right. */
const COLUMN_ORDER = [1, 0, 2];

function getRankStyle(rank: number) {
  if (rank === 1) return { color: colors.gold, avatarSize: 62, stepPadding: 26 };
  if (rank === 2) return { color: colors.silver, avatarSize: 50, stepPadding: 12 };
  return { color: colors.bronze, avatarSize: 50, stepPadding: 4 };
}

interface PodiumProps {
  /** Up to three ranked entries, best first. Tied entries get steps of the same height and colour. */
  entries: LeaderboardEntry[];
  formatValue: FormatValue;
  onSelectUser?: (user: UserSummary) => void;
}

export function Podium({ entries, ...stepProps }: PodiumProps) {
  return (
    <Row align="flex-end" gap={spacing.sm} testID="podium" style={{ paddingTop: spacing.sm }}>
      {COLUMN_ORDER.map((index) => {
        const entry = entries[index];
        return entry ? (
          <PodiumStep key={index} entry={entry} {...stepProps} />
        ) : (
          <VacantStep key={index} rank={index + 1} />
        );
      })}
    </Row>
  );
}

function PodiumStep({
  entry,
  formatValue,
  onSelectUser,
}: Omit<PodiumProps, 'entries'> & { entry: LeaderboardEntry }) {
  const { user, value } = entry;
  const rank = entry.rank ?? PODIUM_SIZE;
  const { color, avatarSize, stepPadding } = getRankStyle(rank);
  const name = getEntryName(entry, useAccount().userId);
  const onPress = user && onSelectUser ? () => onSelectUser(user) : undefined;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={describeEntryForScreenReader(entry, name, formatValue)}
      onPress={onPress}
      style={styles.column}
    >
      <Avatar user={user} size={avatarSize} ringColor={color} />
      <Text variant="secondaryStrong" numberOfLines={1} style={{ maxWidth: '100%' }}>
        {name}
      </Text>
      <LinearGradient
        colors={[withOpacity(color, 0.26), withOpacity(color, 0)]}
        style={[styles.step, { paddingBottom: stepPadding, borderColor: color }]}
      >
        <Text variant="unit" color={color}>
          {formatOrdinal(rank).toUpperCase()}
        </Text>
        {value !== null && <Stat {...formatValue(value)} variant="cardTitleSmall" align="center" />}
      </LinearGradient>
    </Container>
  );
}

function VacantStep({ rank }: { rank: number }) {
  const { avatarSize, stepPadding } = getRankStyle(rank);
  return (
    <View style={styles.column}>
      <View style={[styles.vacantAvatar, { width: avatarSize + 8, height: avatarSize + 8 }]} />
      <Text variant="secondary" numberOfLines={1}>
        Up for grabs
      </Text>
      <LinearGradient
        colors={[colors.surfaceRaised, withOpacity(colors.surfaceRaised, 0)]}
        style={[styles.step, { paddingBottom: stepPadding, borderColor: colors.surfaceSelected }]}
      >
        <Text variant="unit">{formatOrdinal(rank).toUpperCase()}</Text>
        <Text variant="cardTitleSmall" color={colors.textSecondary} aria-hidden>
          –
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.sm,
    marginTop: 2,
    borderTopWidth: 2,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  vacantAvatar: {
    borderRadius: radii.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.surfaceSelected,
  },
});
