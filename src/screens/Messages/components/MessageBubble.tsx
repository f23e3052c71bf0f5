import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Column, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useConfirmation } from '../../../hooks/useAppContext';
import { useMessageOutbox } from '../../../hooks/useMessages';
import { colors, radii, spacing } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import type { ThreadRow } from '../threadRows';

const AVATAR_SIZE = 28;
const IMAGE_WIDTH = 216;
const JOINED_CORNER_RADIUS = 6;

interface MessageBubbleProps {
  row: ThreadRow;
  /** Shows each sender's name and avatar, for a conversation of more than two. */
  isSenderShown: boolean;
  onOpenImage: (row: ThreadRow) => void;
}

export function MessageBubble({ row, isSenderShown, onOpenImage }: MessageBubbleProps) {
  const { sender, text, image, dayLabel, delivery, isFirstInGroup, isLastInGroup } = row;
  const joinedTopRadius = isFirstInGroup ? radii.card : JOINED_CORNER_RADIUS;
  const isOnAccent = !sender && delivery?.state === 'stored';
  const shape = sender
    ? {
        borderTopLeftRadius: joinedTopRadius,
        borderBottomLeftRadius: JOINED_CORNER_RADIUS,
        backgroundColor: colors.surfaceRaised,
      }
    : {
        borderTopRightRadius: joinedTopRadius,
        borderBottomRightRadius: JOINED_CORNER_RADIUS,
        backgroundColor: isOnAccent ? colors.accent : colors.accentSurface,
      };
  const hasAvatar = sender !== null && isSenderShown;
  const captionInset = {
    marginLeft: spacing.xs + (hasAvatar ? AVATAR_SIZE + spacing.sm : 0),
    marginRight: spacing.xs,
  };

  return (
    <Column
      align={sender ? 'flex-start' : 'flex-end'}
      gap={3}
      style={{ paddingBottom: isLastInGroup ? spacing.md : 3 }}
    >
      {dayLabel && (
        <Text variant="label" style={styles.dayLabel}>
          {dayLabel}
        </Text>
      )}
      {hasAvatar && isFirstInGroup && (
        <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={captionInset}>
          {sender.displayName}
        </Text>
      )}
      <Row align="flex-end" gap={spacing.sm} style={{ maxWidth: hasAvatar ? '90%' : '82%' }}>
        {hasAvatar && (
          <View style={{ width: AVATAR_SIZE }}>
            {isLastInGroup && <Avatar user={sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <View testID="message" style={[styles.bubble, shape, image && { width: IMAGE_WIDTH }]}>
          {image && (
            <Touchable aria-label="Open photo" onPress={() => onOpenImage(row)}>
              <Image
                source={image.url}
                recyclingKey={row.id}
                accessibilityLabel="Photo"
                style={[styles.image, { aspectRatio: Math.min(2, Math.max(0.7, image.aspectRatio)) }]}
              />
            </Touchable>
          )}
          {text ? (
            <Text selectable color={isOnAccent ? colors.textOnAccent : colors.text} style={styles.text}>
              {text}
            </Text>
          ) : null}
        </View>
      </Row>
      {isLastInGroup && (
        <View style={captionInset}>
          {delivery?.state === 'refused' ? (
            <Refusal messageId={row.id} reason={delivery.reason} />
          ) : (
            <Timestamp row={row} />
          )}
        </View>
      )}
    </Column>
  );
}

function Timestamp({ row: { delivery, sentAt } }: { row: ThreadRow }) {
  const receipt = delivery?.state === 'stored' ? delivery : null;
  const label = receipt ? `${formatTime(sentAt)} · ${receipt.label}` : formatTime(sentAt);
  const isSending = delivery?.state === 'sending';
  return (
    <Row gap={spacing.xs}>
      <Text variant="tiny" color={colors.textSecondary}>
        {isSending ? 'Sending' : label}
      </Text>
      {isSending && <Icon name="time-outline" size={13} color={colors.textSecondary} />}
      {receipt && (
        <Icon
          name={receipt.isRead ? 'checkmark-done' : 'checkmark'}
          size={14}
          color={receipt.isRead ? colors.success : colors.textSecondary}
        />
      )}
    </Row>
  );
}

function Refusal({ messageId, reason }: { messageId: string; reason: string }) {
  const outbox = useMessageOutbox();
  const requestConfirmation = useConfirmation();
  const deleteMessage = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: 'It was never sent.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.removeEntry(messageId);
  };
  return (
    <Column align="flex-end" gap={spacing.sm}>
      <Text variant="secondary" color={colors.error} align="right" role="alert">{`Not sent. ${reason}`}</Text>
      <Row gap={spacing.sm}>
        <Button label="Delete" variant="destructive" isSmall onPress={deleteMessage} />
        <Button label="Retry" variant="secondary" isSmall onPress={() => outbox.retryEntry(messageId)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dayLabel: { alignSelf: 'center', marginVertical: spacing.md },
  bubble: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.card },
  image: { width: '100%', backgroundColor: colors.surfaceSelected },
  text: { paddingHorizontal: 14, paddingVertical: 9 },
});
