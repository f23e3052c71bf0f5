import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Icon, type IconName, Text, Touchable } from '../../../components/ui';
import type { InboxNotification } from '../../../models/notification.model';
import { colors, radii, spacing, sportThemes, withOpacity } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';

const ICON_SIZE = 44;
const CATEGORY_STYLES: Record<InboxNotification['category'], { icon: IconName; color: string }> = {
  challenge: { icon: 'trophy', color: colors.gold },
  match: { icon: 'flash', color: colors.accent },
  follow: { icon: 'person-add', color: colors.opponent },
  post: { icon: 'chatbubble', color: colors.error },
  badge: { icon: 'ribbon', color: colors.success },
  booking: { icon: 'calendar', color: sportThemes.padel.color },
  activity: { icon: 'pulse', color: colors.accent },
};

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
  /** A button that answers the notification, shown under its text. */
  action?: ReactNode;
}

export function NotificationRow({ notification, onPress, action }: NotificationRowProps) {
  const { actor, title, body, isRead, createdAt } = notification;
  const { icon, color } = CATEGORY_STYLES[notification.category];
  return (
    <View style={[styles.card, !isRead && { backgroundColor: colors.surface }]}>
      <Touchable
        onPress={onPress}
        aria-label={`${isRead ? '' : 'Unread: '}${title}. ${body}`}
        style={styles.row}
      >
        {actor ? (
          <View>
            <Avatar user={actor} size={ICON_SIZE} />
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
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: -spacing.sm, borderRadius: radii.card },
  action: { alignSelf: 'flex-start', marginLeft: ICON_SIZE + 2 * spacing.md, marginBottom: spacing.md },
  row: {
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  categoryCircle: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: ICON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
