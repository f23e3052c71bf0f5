import { normalizeSearchText } from '@outdo/domain';
import { countries } from 'countries-list';
import { type CountryCode, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { useState } from 'react';
import { Column, Field, ListCard, ListRow, SearchField, Sheet, Text } from '../../../components/ui';

const MAX_LISTED_COUNT = 30;

const COUNTRIES = Object.entries(countries)
  .flatMap(([code, { name }]) =>
    isSupportedCountry(code) ? [{ code, name, callingCode: `+${getCountryCallingCode(code)}` }] : [],
  )
  .sort((left, right) => left.name.localeCompare(right.name));

export function CountryPicker({
  value,
  onChange,
}: {
  value: CountryCode;
  onChange: (code: CountryCode) => void;
}) {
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

function CountryList({ onSelect }: { onSelect: (code: CountryCode) => void }) {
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
