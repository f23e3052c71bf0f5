import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Badge } from '../../models/badge.model';
import { colors, spacing } from '../../theme';
import { ProgressBar, Row, Text, Touchable } from '../ui';
import { BadgeArt, getBadgeColor } from './BadgeArt';

export function useBadgeColumnCount(): number {
  return useIsNarrowWindow() ? 3 : 4;
}

export function BadgeGrid({ badges, onSelect }: { badges: Badge[]; onSelect: (badge: Badge) => void }) {
  const columnCount = useBadgeColumnCount();
  return (
    <Row isWrapping align="flex-start" style={{ rowGap: spacing.lg }}>
      {badges.map((badge) => (
        <Touchable
          key={badge.id}
          aria-label={`${badge.name}, ${badge.isUnlocked ? 'unlocked' : `locked, ${badge.progressText}`}`}
          onPress={() => onSelect(badge)}
          style={{
            width: `${100 / columnCount}%`,
            paddingHorizontal: 2,
            alignItems: 'center',
            gap: spacing.xs,
          }}
        >
          <BadgeArt badge={badge} isUnlocked={badge.isUnlocked} size={72} />
          <Text
            variant="caption"
            align="center"
            color={badge.isUnlocked ? colors.text : colors.textSecondary}
          >
            {badge.name}
          </Text>
          {!badge.isUnlocked && badge.progress > 0 && (
            <>
              <View aria-hidden style={{ width: 56 }}>
                <ProgressBar
                  label={badge.name}
                  fraction={badge.progress}
                  color={getBadgeColor(badge)}
                  height={5}
                />
              </View>
              <Text variant="tiny" align="center" color={colors.textSecondary}>
                {badge.progressText}
              </Text>
            </>
          )}
        </Touchable>
      ))}
    </Row>
  );
}
