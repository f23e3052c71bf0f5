import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, heights, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tints the icon and the title. */
  color?: string;
  leading?: ReactNode;
  /** Sits beside the pressable area, so it can hold its own buttons. Without it, a pressable row has a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, color, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? colors.textSecondary} />}
      <Column flex={1}>
        <Text variant="bodyStrong" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {onPress && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      )}
    </>
  );
  return (
    <Row gap={spacing.sm}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: heights.row,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
