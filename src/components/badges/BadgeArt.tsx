import type { BadgeDefinition, BadgeRule } from '@outdo/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sportThemes, withOpacity } from '../../theme';
import { Column, Icon, SportIcon, Text } from '../ui';

const OUTER_HEXAGON = 'M50 3 90.7 26.5V73.5L50 97 9.3 73.5V26.5Z';
const INNER_HEXAGON = 'M50 15 80.3 32.5V67.5L50 85 19.7 67.5V32.5Z';
const UPPER_FACET = 'M50 15 80.3 32.5 19.7 67.5V32.5Z';

type BadgeAppearance = Pick<BadgeDefinition, 'sport' | 'rule'>;

/** Badges for a single long effort are gold; the others take their sport's colour. */
export function getBadgeColor({ sport, rule }: BadgeAppearance): string {
  return rule.metric === 'longestDistanceM' ? colors.gold : sportThemes[sport].color;
}

function formatEmblem({ metric, threshold }: BadgeRule): string {
  return {
    activityCount: `${threshold}×`,
    matchCount: `${threshold}×`,
    winCount: `${threshold}W`,
    totalDistanceM: `${threshold / 1000}K`,
    longestDistanceM: `${threshold / 1000}K`,
    totalElevGainM: String(threshold),
  }[metric];
}

/** A hexagon with the rule's threshold, or with the sport's icon for a first activity or match. */
export const BadgeArt = memo(function BadgeArt({
  badge,
  isUnlocked,
  size,
}: {
  badge: BadgeAppearance;
  isUnlocked: boolean;
  size: number;
}) {
  const { sport, rule } = badge;
  const color = isUnlocked ? getBadgeColor(badge) : colors.textSecondary;
  const emblem = formatEmblem(rule);
  const fontSize = size * (emblem.length > 3 ? 0.235 : 0.29);
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={OUTER_HEXAGON}
          fill={isUnlocked ? withOpacity(color, 0.16) : colors.surface}
          stroke={isUnlocked ? color : colors.border}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        <Path d={UPPER_FACET} fill={color} fillOpacity={isUnlocked ? 0.1 : 0.04} />
        <Path
          d={INNER_HEXAGON}
          fill="none"
          stroke={color}
          strokeOpacity={isUnlocked ? 0.55 : 0.14}
          strokeWidth={1.2}
        />
      </Svg>
      {rule.threshold === 1 ? (
        <SportIcon sport={sport} size={size * 0.38} color={color} />
      ) : (
        <>
          {rule.metric === 'totalElevGainM' ? (
            <Icon name="triangle" size={size * 0.16} color={color} />
          ) : (
            <SportIcon sport={sport} size={size * 0.18} color={color} />
          )}
          <Text
            variant="wordmark"
            color={color}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.1, marginBottom: size * 0.08, paddingHorizontal: 2 }}
          >
            {emblem}
          </Text>
        </>
      )}
    </Column>
  );
});
