import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, SPORT_CATALOGUE, SPORTS, VENUE_LIMITS } from '@outdo/domain';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Chip, ChipGroup, Field, FormField } from '../../../components/ui';
import type { Venue } from '../../../models/venue.model';
import type { ScreenProps } from '../../../routes';
import { createTextField } from '../../../utils/formSchemas';
import { toggleItem } from '../../../utils/toggleItem';
import { VenueLoader } from '../components/VenueLoader';
import { ConsoleForm } from './ConsoleForm';
import { useSaveVenue } from './useSaveVenue';

const schema = z.object({
  name: createTextField(LIMITS.titleLength).min(1, "Enter the venue's name."),
  address: createTextField(VENUE_LIMITS.addressLength).min(1, 'Enter the address.'),
  description: createTextField(LIMITS.longTextLength),
  sports: z.array(z.enum(SPORTS)).min(1, 'Pick at least one sport.'),
});

export function VenueFormScreen({ route }: ScreenProps<'VenueForm'>) {
  return (
    <VenueLoader venueId={route.params.venueId} skeletonHeights={[72, 72, 116, 180]}>
      {(venue) => <VenueForm venue={venue} />}
    </VenueLoader>
  );
}

function VenueForm({ venue: { id, name, address, description, sports } }: { venue: Venue }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, address, description, sports },
  });
  const { field: sportsField, fieldState } = useController({ control, name: 'sports' });
  const { request, saveChanges } = useSaveVenue(id, formState.isDirty);
  return (
    <ConsoleForm
      title="Information"
      submitLabel="Save"
      request={request}
      onSubmit={handleSubmit(saveChanges)}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField control={control} name="address" label="Address" autoComplete="street-address" />
      <FormField
        control={control}
        name="description"
        label="About"
        placeholder="Surfaces, lights, showers, what to bring"
        multiline
      />
      <Field label="Sports" error={fieldState.error?.message}>
        <ChipGroup>
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              sport={sport}
              label={SPORT_CATALOGUE[sport].label}
              isSelected={sportsField.value.includes(sport)}
              onPress={() => sportsField.onChange(toggleItem(sportsField.value, sport))}
            />
          ))}
        </ChipGroup>
      </Field>
    </ConsoleForm>
  );
}
