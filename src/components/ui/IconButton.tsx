import styled from 'styled-components/native';
import { colors, heights, radii } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BACKGROUNDS = {
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
  /** For use over a map or a photo. */
  solid: { backgroundColor: colors.background },
  plain: {},
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: keyof typeof BACKGROUNDS;
  color?: string;
  size?: number;
  unreadCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'glass',
  color,
  size = heights.touchTarget,
  unreadCount = 0,
  style,
  ...props
}: IconButtonProps) {
  const frame = { width: size, height: size, borderRadius: radii.control, opacity: props.disabled ? 0.4 : 1 };
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      {...props}
      style={[frame, { alignItems: 'center', justifyContent: 'center' }, BACKGROUNDS[variant], style]}
    >
      <Icon name={icon} size={22} color={color} />
      <Corner>
        <CountBadge count={unreadCount} />
      </Corner>
    </Touchable>
  );
}

export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Badge>
      <Text variant="tiny" color={colors.textOnAccent} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </Badge>
  );
}

const Corner = styled.View`
  position: absolute;
  top: -5px;
  right: -5px;
`;

const Badge = styled.View`
  min-width: 19px;
  min-height: 19px;
  padding: 0 5px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.full}px;
  background-color: ${colors.accent};
`;
