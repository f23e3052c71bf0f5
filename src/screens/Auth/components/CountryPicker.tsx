import { normalizeSearchText } from '@outdo/domain';
import { countries } from 'countries-list';
import { useState } from 'react';
import { Column, Field, ListCard, ListRow, SearchField, Sheet, Text } from '../../../components/ui';

const MAX_LISTED_COUNT = 30;

// On Hermes, `localeCompare` creates a native collator for each comparison.
const collator = new Intl.Collator('en');

const COUNTRIES = Object.entries(countries)
  .map(([code, { name, phone }]) => ({ code, name, callingCode: `+${phone[0]}` }))
  .sort((left, right) => collator.compare(left.name, right.name));

export function CountryPicker({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const country = COUNTRIES.find(({ code }) => code === value);
  return (
    <Field label="Country">
      <ListCard>
        <ListRow
          icon="earth"
          title={`${country?.name} (${country?.callingCode})`}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet title="Country" isTall isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CountryList
          onSelect={(code) => {
            onChange(code);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}

function CountryList({ onSelect }: { onSelect: (code: string) => void }) {
  const [query, setQuery] = useState('');
  const matches = COUNTRIES.filter(({ name, callingCode }) =>
    normalizeSearchText(`${name} ${callingCode}`).includes(normalizeSearchText(query)),
  );
  return (
    <Column>
      <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      {matches.slice(0, MAX_LISTED_COUNT).map(({ code, name, callingCode }) => (
        <ListRow
          key={code}
          title={name}
          trailing={<Text variant="secondary">{callingCode}</Text>}
          onPress={() => onSelect(code)}
        />
      ))}
      {matches.length === 0 && (
        <ListRow
          title="No country with that name"
          subtitle="You can also type your number with its + code."
        />
      )}
      {matches.length > MAX_LISTED_COUNT && (
        <Text variant="secondary" align="center">
          Search to find the others.
        </Text>
      )}
    </Column>
  );
}
