import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCitySearch } from '../../hooks/useUsers';
import type { City } from '../../models/user.model';
import { spacing } from '../../theme';
import { Column, EmptyState, OptionRow, QueryView, RowsSkeleton, SearchField, Sheet } from '../ui';

interface CityPickerProps {
  value: City | null;
  onChange: (city: City) => void;
}

export function CityPicker({ value, onChange }: CityPickerProps) {
  const [query, setQuery] = useState('');
  const searchText = useDebouncedValue(query.trim());
  const cities = useCitySearch(searchText);
  const renderCity = (city: City) => (
    <OptionRow
      key={city.id}
      icon="location-outline"
      title={city.name}
      subtitle={city.area}
      isSelected={city.id === value?.id}
      onPress={() => onChange(city)}
    />
  );
  return (
    <Column gap={spacing.sm}>
      <SearchField label="Search cities" value={query} onChangeText={setQuery} autoFocus />
      {searchText === '' ? (
        value ? (
          renderCity(value)
        ) : (
          <EmptyState
            isCompact
            icon="location-outline"
            title="Type a city"
            message="Any town with 5,000 people or more."
          />
        )
      ) : (
        <QueryView query={cities} skeleton={<RowsSkeleton rowCount={4} />} isCompact>
          {({ items }) =>
            items.length > 0 ? (
              items.map(renderCity)
            ) : (
              <EmptyState
                isCompact
                icon="search"
                title="No city with that name"
                message="Try its English name, or the nearest larger town."
              />
            )
          }
        </QueryView>
      )}
    </Column>
  );
}

interface CitySheetProps extends CityPickerProps {
  title?: string;
  isOpen: boolean;
  onClose: () => void;
  /** Adds the choice "Everywhere". */
  onClear?: () => void;
}

export function CitySheet({ title = 'City', isOpen, onClose, value, onChange, onClear }: CitySheetProps) {
  return (
    <Sheet title={title} isTall isOpen={isOpen} onClose={onClose}>
      {onClear && (
        <OptionRow
          icon="earth"
          title="Everywhere"
          isSelected={value === null}
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
      <CityPicker
        value={value}
        onChange={(city) => {
          onChange(city);
          onClose();
        }}
      />
    </Sheet>
  );
}
