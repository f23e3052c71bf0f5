import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { CitySheet } from '../../components/profile/CityPicker';
import { LevelsPicker, SportsPicker } from '../../components/profile/SportsPicker';
import {
  Button,
  Column,
  Field,
  FormError,
  FormField,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Sheet,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUpdateProfile } from '../../hooks/useUsers';
import type { City, UserSport } from '../../models/user.model';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { displayNameField } from '../../utils/formSchemas';
import { AvatarField } from './components/AvatarField';

const schema = z.object({
  displayName: displayNameField,
  city: z.custom<City | null>(),
  sports: z.array(z.custom<UserSport>()).min(1),
});

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>) {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile({ hasInlineError: true });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: user.displayName, city: user.city, sports: user.sports },
  });
  const { field: city } = useController({ control, name: 'city' });
  const { field: sports } = useController({ control, name: 'sports' });
  const [openSheet, setOpenSheet] = useState<'city' | 'sports' | null>(null);
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const closeSheet = () => setOpenSheet(null);
  const closeForm = () => {
    allowLeaving();
    navigation.goBack();
  };
  const submitForm = handleSubmit((values) =>
    updateProfile.mutate(
      { displayName: values.displayName, cityId: values.city?.id, sports: values.sports },
      { onSuccess: closeForm },
    ),
  );
  const hasSports = sports.value.length > 0;

  return (
    <Screen
      header={<Header title="Edit profile" isModal />}
      footer={
        <Column flex={1} gap={spacing.sm}>
          <FormError error={updateProfile.error} />
          <Button
            label={hasSports ? 'Save' : 'Pick at least one sport'}
            isDisabled={!hasSports}
            isLoading={updateProfile.isPending}
            onPress={submitForm}
          />
        </Column>
      }
    >
      <ScrollContent>
        <AvatarField />
        <FormField
          control={control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Field label="City">
          <ListCard>
            <ListRow
              icon="location-outline"
              title={city.value?.name ?? 'Pick your city'}
              subtitle={city.value?.area}
              onPress={() => setOpenSheet('city')}
            />
          </ListCard>
        </Field>
        <Field label="Sports and levels">
          <Button
            label="Add or remove sports"
            icon="add"
            variant="secondary"
            isSmall
            onPress={() => setOpenSheet('sports')}
          />
          <LevelsPicker value={sports.value} onChange={sports.onChange} />
        </Field>
      </ScrollContent>
      <CitySheet
        isOpen={openSheet === 'city'}
        onClose={closeSheet}
        value={city.value}
        onChange={city.onChange}
      />
      <Sheet title="Your sports" isOpen={openSheet === 'sports'} onClose={closeSheet}>
        <SportsPicker value={sports.value} onChange={sports.onChange} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </Screen>
  );
}
