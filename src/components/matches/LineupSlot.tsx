import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { MatchMember } from '../../models/match.model';
import type { UserSummary } from '../../models/user.model';
import { colors, spacing } from '../../theme';
import { getShortName } from '../../utils/matchText';
import { Avatar, Icon, Text, Touchable } from '../ui';

const AVATAR_SIZE = 44;

interface SlotFrameProps extends PropsWithChildren {
  accessibilityLabel: string;
  onPress?: () => void;
}

function SlotFrame({ accessibilityLabel, onPress, children }: SlotFrameProps) {
  if (!onPress) return <View style={styles.slot}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.slot}>
      {children}
    </Touchable>
  );
}

export function MemberSlot({
  member,
  onPress,
}: {
  member: MatchMember;
  onPress?: (user: UserSummary) => void;
}) {
  const { user, hasAccepted } = member;
  const name = getShortName(user, useAccount().userId);
  return (
    <SlotFrame
      accessibilityLabel={`${user?.displayName}${hasAccepted ? '' : ', invited'}`}
      onPress={user && onPress ? () => onPress(user) : undefined}
    >
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.captions}>
        <Text variant="secondary" color={colors.text} align="center" numberOfLines={1}>
          {name}
        </Text>
        {!hasAccepted && (
          <Text variant="tiny" color={colors.warning} align="center" numberOfLines={1}>
            Invited
          </Text>
        )}
      </View>
    </SlotFrame>
  );
}

export function VacantSlot({ label, ...frameProps }: SlotFrameProps & { label: string }) {
  const color = frameProps.onPress ? colors.accent : colors.textSecondary;
  return (
    <SlotFrame {...frameProps}>
      <View style={[styles.ring, { borderColor: color }]}>
        <Icon name={frameProps.onPress ? 'add' : 'person-outline'} color={color} />
      </View>
      <Text variant="secondary" color={color} numberOfLines={1}>
        {label}
      </Text>
    </SlotFrame>
  );
}

const styles = StyleSheet.create({
  slot: { width: 62, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  captions: { alignSelf: 'stretch' },
  ring: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
