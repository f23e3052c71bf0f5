import type { BadgeDefinition } from '@outdo/domain';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { Celebration, Column, Row, Text } from '../ui';
import { BadgeArt } from './BadgeArt';

const LARGE_ART_SIZE = 112;
const SMALL_ART_SIZE = 74;
/** Clears the header and a toast. */
const TOP_OFFSET = 124;

/** Touches pass through it, so that it never interrupts what the athlete is doing. */
export function BadgeCelebration({ badges }: { badges: BadgeDefinition[] }) {
  const insets = useSafeAreaInsets();
  const isSingle = badges.length === 1;
  const heading = isSingle ? 'Badge unlocked' : `${badges.length} badges unlocked`;
  const names = badges.map(({ name }) => name).join(', ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${heading}: ${names}`), [heading, names]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + TOP_OFFSET }]}>
      <Animated.View role="status" aria-label={heading} entering={ZoomIn.duration(260)} style={styles.card}>
        <Text variant="label" color={colors.gold} align="center">
          {heading}
        </Text>
        <Row justify="center" align="flex-start" gap={spacing.sm} isWrapping>
          {badges.map((badge) => (
            <Column
              key={badge.id}
              align="center"
              gap={spacing.xs}
              style={!isSingle && { width: SMALL_ART_SIZE }}
            >
              <BadgeArt badge={badge} isUnlocked size={isSingle ? LARGE_ART_SIZE : SMALL_ART_SIZE} />
              <Text variant={isSingle ? 'cardTitle' : 'numeral'} align="center">
                {badge.name}
              </Text>
            </Column>
          ))}
        </Row>
      </Animated.View>
      <Celebration />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', paddingHorizontal: spacing.gutter, pointerEvents: 'none' },
  card: {
    minWidth: 220,
    padding: spacing.xl,
    gap: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: withOpacity(colors.gold, 0.5),
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0px 12px 48px ${colors.background}`,
  },
});
