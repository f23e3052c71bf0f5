import { Children, Fragment, type PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  gap?: number;
  padding?: number;
  borderColor?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  gap,
  padding = spacing.lg,
  borderColor = colors.border,
  style,
  ...props
}: CardProps) {
  const cardStyle = [styles.card, { gap, padding, borderColor }, style];
  if (!onPress) return <View {...props} style={cardStyle} />;
  return <Touchable {...props} aria-label={accessibilityLabel} onPress={onPress} style={cardStyle} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card padding={0} style={{ paddingHorizontal: spacing.lg }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, borderWidth: 1, backgroundColor: colors.surface },
});
