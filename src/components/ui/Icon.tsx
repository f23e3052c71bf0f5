import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Sport } from '@outdo/domain';
import { colors, sportThemes } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconStyle {
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color = colors.text }: IconStyle & { name: IconName }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function SportIcon({ sport, size = 20, color }: IconStyle & { sport: Sport }) {
  const theme = sportThemes[sport];
  return <MaterialCommunityIcons name={theme.icon} size={size} color={color ?? theme.color} aria-hidden />;
}
