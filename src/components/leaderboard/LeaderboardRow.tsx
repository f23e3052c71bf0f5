import { formatOrdinal } from '@outdo/domain';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardEntry } from '../../models/leaderboard.model';
import { colors, heights, radii, spacing } from '../../theme';
import { Avatar, Column, Icon, Row, Stat, Text, Touchable } from '../ui';

/** Splits a value into its numeral and its unit: 68400 becomes `{ value: '68.4', unit: 'km' }`. */
export type FormatValue = (value: number) => { value: string; unit?: string };

export function getEntryName(entry: LeaderboardEntry, viewerId: string): string {
  if (!entry.user) return 'Hidden athlete';
  return entry.user.id === viewerId ? 'You' : entry.user.displayName;
}

export function describeEntryForScreenReader(
  entry: LeaderboardEntry,
  name: string,
  formatValue: FormatValue,
): string {
  if (entry.rank === null || entry.value === null) return `${name}, nothing counted yet`;
  const { value, unit } = formatValue(entry.value);
  return `${formatOrdinal(entry.rank)}, ${name}, ${unit ? `${value} ${unit}` : value}`;
}

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  viewerId: string;
  subtitle?: string;
  formatValue: FormatValue;
  isPinned?: boolean;
  onPress?: () => void;
}

export function LeaderboardRow({
  entry,
  viewerId,
  subtitle,
  formatValue,
  isPinned,
  onPress,
}: LeaderboardRowProps) {
  const name = getEntryName(entry, viewerId);
  const isViewer = entry.user?.id === viewerId;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      testID={isPinned ? 'viewer-row' : 'leaderboard-row'}
      accessible
      role={onPress ? 'button' : 'group'}
      onPress={onPress}
      aria-label={[describeEntryForScreenReader(entry, name, formatValue), subtitle]
        .filter(Boolean)
        .join(', ')}
      style={[styles.row, isViewer && styles.viewerRow, isPinned && styles.pinnedRow]}
    >
      <Text
        variant="numeral"
        align="center"
        color={isViewer ? colors.accent : colors.textSecondary}
        style={styles.rank}
      >
        {entry.rank ?? '–'}
      </Text>
      <Avatar user={entry.user} size={38} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1} color={entry.user ? colors.text : colors.textSecondary}>
          {name}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            numberOfLines={isPinned ? 2 : 1}
            color={isPinned ? colors.text : undefined}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <RankChange rankChange={entry.rankChange} />
      {entry.value !== null && <Stat {...formatValue(entry.value)} variant="cardTitleSmall" align="right" />}
    </Container>
  );
}

function RankChange({ rankChange }: { rankChange: number }) {
  if (rankChange === 0) return null;
  const color = rankChange > 0 ? colors.success : colors.error;
  return (
    <Row gap={1}>
      <Icon name={rankChange > 0 ? 'caret-up' : 'caret-down'} size={11} color={color} />
      <Text variant="caption" color={color}>
        {Math.abs(rankChange)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: heights.row,
    marginHorizontal: -spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  viewerRow: { backgroundColor: colors.surface },
  pinnedRow: {
    minHeight: 64,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  rank: { minWidth: 30, paddingLeft: spacing.xs, flexShrink: 0 },
});
