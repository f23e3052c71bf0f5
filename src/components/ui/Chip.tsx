import type { Sport } from '@outdo/domain';
import type { PropsWithChildren } from 'react';
// On Android, a sheet's drag gesture blocks React Native's own horizontal ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { colors, heights, radii, spacing } from '../../theme';
import { Icon, type IconName, SportIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it undefined for a chip that is an action, not an option. */
  isSelected?: boolean;
  icon?: IconName;
  sport?: Sport;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, icon, sport, hasMenu, accessibilityLabel }: ChipProps) {
  const isOption = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isOption ? 'checkbox' : 'button'}
      aria-checked={isOption ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={{ minHeight: heights.touchTarget, justifyContent: 'center' }}
    >
      <Shape $isSelected={Boolean(isSelected)}>
        {sport && <SportIcon sport={sport} size={17} />}
        {icon && <Icon name={icon} size={15} color={isSelected ? colors.accent : colors.textSecondary} />}
        <Text
          variant="secondaryStrong"
          numberOfLines={1}
          color={isSelected || hasMenu ? colors.text : colors.textSecondary}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={colors.textSecondary} />}
      </Shape>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. Its parent has the gutter as padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: spacing.gutter, alignItems: 'center' }}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines. */
export const ChipGroup = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;

const Shape = styled.View<{ $isSelected: boolean }>`
  min-height: ${heights.chip}px;
  padding: 0 14px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  border-radius: ${radii.full}px;
  border: 1px solid ${({ $isSelected }) => ($isSelected ? colors.accent : colors.border)};
  background-color: ${({ $isSelected }) => ($isSelected ? colors.accentSurface : colors.surface)};
`;
