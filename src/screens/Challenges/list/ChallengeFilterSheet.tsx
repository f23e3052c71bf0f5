import { CHALLENGE_TYPES, SPORT_CATALOGUE, SPORTS } from '@outdo/domain';
import { TYPE_LABELS } from '../../../components/challenges/challengeText';
import { Button, Chip, ChipGroup, Field, Row, Sheet } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import type { ChallengeFilter } from '../../../services/challenges.service';
import { spacing } from '../../../theme';

export type SearchFilter = Pick<ChallengeFilter, 'sport' | 'type' | 'state' | 'cityId'>;

interface ChallengeFilterSheetProps {
  isOpen: boolean;
  filter: SearchFilter;
  onChange: (filter: SearchFilter) => void;
  onClose: () => void;
}

export function ChallengeFilterSheet({ isOpen, filter, onChange, onClose }: ChallengeFilterSheetProps) {
  const { city } = useCurrentUser();
  const getChipProps = <Key extends keyof SearchFilter>(key: Key, value: SearchFilter[Key]) => ({
    isSelected: filter[key] === value,
    onPress: () => onChange({ ...filter, [key]: filter[key] === value ? undefined : value }),
  });
  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose}>
      <Field label="Sport">
        <ChipGroup>
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              sport={sport}
              label={SPORT_CATALOGUE[sport].label}
              {...getChipProps('sport', sport)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="How to win">
        <ChipGroup>
          {CHALLENGE_TYPES.map((type) => (
            <Chip key={type} label={TYPE_LABELS[type]} {...getChipProps('type', type)} />
          ))}
        </ChipGroup>
      </Field>
      <Field label="When and where">
        <ChipGroup>
          <Chip label="Under way" {...getChipProps('state', 'active')} />
          <Chip label="Not started" {...getChipProps('state', 'upcoming')} />
          {city && <Chip label={city.name} icon="location-outline" {...getChipProps('cityId', city.id)} />}
        </ChipGroup>
      </Field>
      <Row gap={spacing.sm}>
        <Button label="Reset" variant="secondary" flex={1} onPress={() => onChange({})} />
        <Button label="Show challenges" flex={2} onPress={onClose} />
      </Row>
    </Sheet>
  );
}
