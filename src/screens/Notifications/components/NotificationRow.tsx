import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Icon, type IconName, Text, Touchable } from '../../../components/ui';
import type { InboxNotification } from '../../../models/notification.model';
import { colors, radii, spacing, sportThemes, withOpacity } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';

const CATEGORY_STYLES: Record<InboxNotification['category'], { icon: IconName; color: string }> = {
  challenge: { icon: 'trophy', color: colors.gold },
  match: { icon: 'flash', color: colors.accent },
  follow: { icon: 'person-add', color: colors.opponent },
  post: { icon: 'chatbubble', color: colors.error },
  badge: { icon: 'ribbon', color: colors.success },
  booking: { icon: 'calendar', color: sportThemes.padel.color },
  activity: { icon: 'pulse', color: colors.accent },
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: InboxNotification;
  onPress: () => void;
}) {
  const { actor, title, body, isRead, createdAt } = notification;
  const { icon, color } = CATEGORY_STYLES[notification.category];
  return (
    <Touchable
      onPress={onPress}
      aria-label={`${isRead ? '' : 'Unread: '}${title}. ${body}`}
      style={[styles.row, !isRead && { backgroundColor: colors.surface }]}
    >
      {actor ? (
        <View>
          <Avatar user={actor} size={44} />
          <View style={[styles.categoryBadge, { backgroundColor: color }]}>
            <Icon name={icon} size={10} color={colors.textOnAccent} />
          </View>
        </View>
      ) : (
        <View style={[styles.categoryCircle, { backgroundColor: withOpacity(color, 0.16) }]}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <Column flex={1} gap={1}>
        <Text variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={3}>
          {body}
        </Text>
        <Text variant="tiny" color={isRead ? colors.textSecondary : colors.accent} style={{ marginTop: 2 }}>
          {formatTimeAgo(createdAt)}
        </Text>
      </Column>
      {!isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -spacing.sm,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
  },
  categoryCircle: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  categoryBadge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.accent },
});
