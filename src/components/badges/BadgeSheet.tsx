import { SPORT_CATALOGUE } from '@outdo/domain';
import type { Badge } from '../../models/badge.model';
import { colors, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Column, Pill, ProgressBar, Sheet, Text } from '../ui';
import { BadgeArt, getBadgeColor } from './BadgeArt';

/** Open while `badge` is set. */
export function BadgeSheet({ badge, onClose }: { badge: Badge | undefined; onClose: () => void }) {
  if (!badge) return null;
  return (
    <Sheet title={`${SPORT_CATALOGUE[badge.sport].label} badge`} isOpen onClose={onClose}>
      <Column align="center" gap={spacing.lg} style={{ paddingBottom: spacing.sm }}>
        <BadgeArt badge={badge} isUnlocked={badge.isUnlocked} size={148} />
        <Column gap={spacing.xs}>
          <Text variant="title" align="center">
            {badge.name}
          </Text>
          <Text color={colors.textSecondary} align="center">
            {badge.description}
          </Text>
        </Column>
        {badge.unlockedAt ? (
          <Pill
            icon="checkmark-circle"
            color={colors.success}
            label={`Unlocked on ${formatDate(badge.unlockedAt)}`}
          />
        ) : (
          <>
            <ProgressBar
              label={badge.name}
              fraction={badge.progress}
              color={getBadgeColor(badge)}
              height={8}
            />
            <Text variant="cardTitleSmall">{badge.progressText}</Text>
          </>
        )}
      </Column>
    </Sheet>
  );
}
