import { DAY_PERIODS, DAYS_OF_WEEK, LEVEL_LABELS, LEVELS, NEARBY_CITY_RADIUS_KM } from '@outdo/domain';
import { useState } from 'react';
import {
  Button,
  Chip,
  ChipGroup,
  Field,
  ListCard,
  ListRow,
  Row,
  Sheet,
  ToggleRow,
} from '../../../components/ui';
import { DEFAULT_FILTERS, type OpponentFilters } from '../../../store/opponentSearch.store';
import { toggleItem } from '../../../utils/toggleItem';
import { PERIOD_APPEARANCES } from './AvailabilityGrid';

interface FilterSheetProps {
  filters: OpponentFilters;
  onApply: (filters: OpponentFilters) => void;
  onOpenPlayingProfile: () => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onOpenPlayingProfile, onClose }: FilterSheetProps) {
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes: Partial<OpponentFilters>) => setDraft({ ...draft, ...changes });
  const applyFilters = (newFilters: OpponentFilters) => {
    onApply(newFilters);
    onClose();
  };

  return (
    <Sheet isOpen title="Filters" onClose={onClose}>
      <Field label="Level">
        <ChipGroup>
          {LEVELS.map((level) => (
            <Chip
              key={level}
              label={LEVEL_LABELS[level]}
              isSelected={draft.level === level}
              onPress={() => updateDraft({ level: draft.level === level ? null : level })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Free on">
        <ChipGroup>
          {DAYS_OF_WEEK.map((weekday) => (
            <Chip
              key={weekday}
              label={weekday.slice(0, 3)}
              accessibilityLabel={weekday}
              isSelected={draft.weekdays.includes(weekday)}
              onPress={() => updateDraft({ weekdays: toggleItem(draft.weekdays, weekday) })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Time of day">
        <ChipGroup>
          {DAY_PERIODS.map((period) => (
            <Chip
              key={period}
              {...PERIOD_APPEARANCES[period]}
              isSelected={draft.periods.includes(period)}
              onPress={() => updateDraft({ periods: toggleItem(draft.periods, period) })}
            />
          ))}
        </ChipGroup>
      </Field>
      <ListCard>
        <ToggleRow
          icon="navigate-outline"
          title="Nearby cities"
          subtitle={`Up to ${NEARBY_CITY_RADIUS_KM} km, after your own`}
          value={draft.includesNearbyCities}
          onChange={(includesNearbyCities) => updateDraft({ includesNearbyCities })}
        />
        <ListRow
          icon="calendar-outline"
          title="Your playing profile"
          subtitle="Levels, free times, Open to play"
          onPress={() => {
            applyFilters(draft);
            onOpenPlayingProfile();
          }}
        />
      </ListCard>
      <Row gap={10}>
        <Button flex={1} label="Reset" variant="secondary" onPress={() => applyFilters(DEFAULT_FILTERS)} />
        <Button flex={2} label="Show opponents" onPress={() => applyFilters(draft)} />
      </Row>
    </Sheet>
  );
}
