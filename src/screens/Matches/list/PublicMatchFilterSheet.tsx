import { LEVEL_LABELS, LEVELS, SPORT_CATALOGUE, SPORTS } from '@outdo/domain';
import { Button, Chip, ChipGroup, Field, Sheet } from '../../../components/ui';
import { DAY_LABELS, DAY_OPTIONS, type PublicMatchSelection } from './publicMatchFilter';

interface PublicMatchFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selection: PublicMatchSelection;
  onChange: (changes: Partial<PublicMatchSelection>) => void;
}

export function PublicMatchFilterSheet({ selection, onChange, ...sheetProps }: PublicMatchFilterSheetProps) {
  const createChipProps = <Key extends keyof PublicMatchSelection>(
    key: Key,
    value: PublicMatchSelection[Key],
  ) => ({
    isSelected: selection[key] === value,
    onPress: () => onChange({ [key]: value }),
  });
  return (
    <Sheet title="Filter games" {...sheetProps}>
      <Field label="Sport">
        <ChipGroup>
          <Chip label="Any sport" {...createChipProps('sport', null)} />
          <Chip label="My sports" {...createChipProps('sport', 'own')} />
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              label={SPORT_CATALOGUE[sport].label}
              sport={sport}
              {...createChipProps('sport', sport)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Level">
        <ChipGroup>
          <Chip label="Any level" {...createChipProps('level', null)} />
          <Chip label="My level" {...createChipProps('level', 'own')} />
          {LEVELS.map((level) => (
            <Chip key={level} label={LEVEL_LABELS[level]} {...createChipProps('level', level)} />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Day">
        <ChipGroup>
          <Chip label="Any day" {...createChipProps('day', null)} />
          {DAY_OPTIONS.map((day) => (
            <Chip key={day} label={DAY_LABELS[day]} {...createChipProps('day', day)} />
          ))}
        </ChipGroup>
      </Field>
      <Button label="Show games" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
