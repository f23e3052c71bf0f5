import { type ChallengeType, listChallengeTypes, type Sport } from '@outdo/domain';
import { Field, Icon, type IconName, OptionRow, Row, Text, Touchable } from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';

const TYPE_OPTIONS: Record<ChallengeType, { title: string; subtitle: string; icon: IconName }> = {
  distanceTotal: { title: 'Distance', subtitle: 'Most km', icon: 'trending-up' },
  bestTime: { title: 'Best time', subtitle: 'Fastest effort', icon: 'stopwatch-outline' },
  matchWins: { title: 'Wins', subtitle: 'Most races', icon: 'trophy-outline' },
};

interface TypePickerProps {
  sport: Sport;
  value: ChallengeType;
  onChange: (type: ChallengeType) => void;
}

export function TypePicker({ sport, value, onChange }: TypePickerProps) {
  const types = listChallengeTypes(sport);
  const selectType = (type: ChallengeType) => type !== value && onChange(type);
  return (
    <Field label="How to win">
      {types.length === 1 ? (
        <OptionRow
          {...TYPE_OPTIONS[value]}
          subtitle="Most confirmed wins in competitive matches"
          isSelected
          onPress={() => selectType(value)}
        />
      ) : (
        <Row gap={spacing.sm} align="stretch" role="radiogroup" aria-label="How to win">
          {types.map((type) => (
            <TypeOption key={type} type={type} isSelected={type === value} onPress={() => selectType(type)} />
          ))}
        </Row>
      )}
    </Field>
  );
}

function TypeOption({
  type,
  isSelected,
  onPress,
}: {
  type: ChallengeType;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { title, subtitle, icon } = TYPE_OPTIONS[type];
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={{
        flex: 1,
        paddingVertical: spacing.md,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radii.control,
        borderWidth: 1,
        borderColor: isSelected ? colors.accent : colors.border,
        backgroundColor: isSelected ? colors.accentSurface : colors.surface,
      }}
    >
      <Icon name={icon} size={22} color={isSelected ? colors.accent : colors.textSecondary} />
      <Text variant="bodyStrong" style={{ paddingTop: spacing.sm }}>
        {title}
      </Text>
      <Text variant="secondary">{subtitle}</Text>
    </Touchable>
  );
}
