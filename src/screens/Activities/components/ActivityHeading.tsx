import { VISIBILITY_OPTIONS } from '../../../components/profile/VisibilityPicker';
import { Avatar, Column, Icon, Row, SportIcon, Text, Touchable } from '../../../components/ui';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import type { Activity } from '../../../models/activity.model';
import { colors, heights, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';

export function ActivityHeading({ activity, isOwn }: { activity: Activity; isOwn: boolean }) {
  const openAthlete = useOpenAthlete();
  const visibility = VISIBILITY_OPTIONS[activity.visibility];
  return (
    <Column gap={2}>
      {!isOwn && (
        <Touchable
          aria-label={activity.user.displayName}
          onPress={() => openAthlete(activity.userId)}
          style={{
            minHeight: heights.touchTarget,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
          }}
        >
          <Avatar user={activity.user} size={32} />
          <Text variant="bodyStrong" numberOfLines={1}>
            {activity.user.displayName}
          </Text>
          <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
        </Touchable>
      )}
      <Text variant="title" role="heading">
        {activity.title}
      </Text>
      <Row gap={spacing.xs} isWrapping>
        <SportIcon sport={activity.sport} size={16} />
        <Text variant="secondary">{formatDayAndTime(activity.startedAt)} ·</Text>
        <Icon name={visibility.icon} size={13} color={colors.textSecondary} />
        <Text variant="secondary">{visibility.title}</Text>
        {activity.source === 'watch' && (
          <>
            <Text variant="secondary">·</Text>
            <Icon name="watch-outline" size={14} color={colors.textSecondary} />
            <Text variant="secondary">Watch</Text>
          </>
        )}
      </Row>
    </Column>
  );
}
