import type { Sport } from '@outdo/domain';
import styled from 'styled-components/native';
import { colors, radii, withOpacity } from '../../theme';
import { Icon, type IconName, SportIcon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  /** Tints the text and the background. */
  color?: string;
  icon?: IconName;
  sport?: Sport;
  /** `solid` fills the pill with `color`, and `dark` suits cover art and maps. */
  variant?: 'tinted' | 'solid' | 'dark';
}

/** A status or tag that cannot be pressed. */
export function Pill({ label, color = colors.text, icon, sport, variant = 'tinted' }: PillProps) {
  const backgroundColor = {
    tinted: withOpacity(color, 0.14),
    solid: color,
    dark: withOpacity(colors.background, 0.7),
  }[variant];
  const textColor = variant === 'solid' ? colors.textOnAccent : color;
  return (
    <Shape style={{ backgroundColor }}>
      {sport && <SportIcon sport={sport} size={14} color={textColor} />}
      {icon && <Icon name={icon} size={12} color={textColor} />}
      <Text variant="caption" color={textColor} numberOfLines={1}>
        {label}
      </Text>
    </Shape>
  );
}

const Shape = styled.View`
  padding: 4px 10px;
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 5px;
  border-radius: ${radii.full}px;
`;
