import { SPORT_CATALOGUE, SPORTS } from '@outdo/domain';
import { Button, Chip, ChipGroup, Field, ListCard, Row, Sheet, ToggleRow } from '../../../components/ui';
import type { VenueFilters } from '../../../services/venues.service';
import { spacing } from '../../../theme';

interface VenueFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filters: VenueFilters;
  onChange: (filters: VenueFilters) => void;
}

export function VenueFilterSheet({ filters, onChange, ...sheetProps }: VenueFilterSheetProps) {
  return (
    <Sheet title="Filter venues" {...sheetProps}>
      <Field label="Sport">
        <ChipGroup>
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              sport={sport}
              label={SPORT_CATALOGUE[sport].label}
              isSelected={filters.sport === sport}
              onPress={() => onChange({ ...filters, sport: filters.sport === sport ? undefined : sport })}
            />
          ))}
        </ChipGroup>
      </Field>
      <ListCard>
        <ToggleRow
          icon="time-outline"
          title="Open now"
          value={Boolean(filters.isOpenNow)}
          onChange={(isOpenNow) => onChange({ ...filters, isOpenNow })}
        />
        <ToggleRow
          icon="calendar-outline"
          title="Bookable in Outdo"
          value={Boolean(filters.isBookable)}
          onChange={(isBookable) => onChange({ ...filters, isBookable })}
        />
      </ListCard>
      <Row gap={spacing.sm}>
        <Button label="Reset" variant="secondary" flex={1} onPress={() => onChange({})} />
        <Button label="Show venues" flex={2} onPress={sheetProps.onClose} />
      </Row>
    </Sheet>
  );
}
