import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a group in which exactly one can be selected. */
export function OptionRow({ isSelected, onPress, ...rowProps }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={{
        paddingHorizontal: spacing.lg,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: isSelected ? colors.accent : colors.border,
        backgroundColor: isSelected ? colors.accentSurface : colors.surface,
      }}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isSelected ? colors.accent : colors.textSecondary}
          />
        }
      />
    </Touchable>
  );
}
