import { useForm } from 'react-hook-form';
import {
  Button,
  FormError,
  Header,
  ListCard,
  ListRow,
  PasswordField,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useAppContext';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';

export function AccountDeletionScreen() {
  const { hasPassword } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, watch } = useForm({ defaultValues: { password: '' } });
  const isPasswordMissing = hasPassword && watch('password') === '';

  const submitForm = handleSubmit(async ({ password }) => {
    const confirmation = {
      title: 'Delete your account?',
      message: "This can't be undone.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) deleteAccount.mutate(password);
  });

  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        <Button
          flex={1}
          variant="destructive"
          label={isPasswordMissing ? 'Enter your password' : 'Delete my account'}
          isDisabled={isPasswordMissing}
          isLoading={deleteAccount.isPending}
          onPress={() => submitForm()}
        />
      }
    >
      <ScrollContent>
        <Text variant="cardTitle" role="heading">
          What happens next
        </Text>
        <ListCard>
          <ListRow
            icon="trash-outline"
            title="Your data is erased"
            subtitle="Profile, activities, posts, photos, messages and badges."
          />
          <ListRow
            icon="podium-outline"
            title="You leave every list at once"
            subtitle="Challenges you created go on for the others."
          />
          <ListRow
            icon="people-outline"
            title="Played matches stay"
            subtitle={'Your opponents see "Former athlete" instead of you.'}
          />
          <ListRow icon="calendar-outline" title="Future bookings are released" />
        </ListCard>
        <FormError error={deleteAccount.error} />
        {hasPassword && (
          <PasswordField control={control} name="password" label="Password" autoComplete="current-password" />
        )}
      </ScrollContent>
    </Screen>
  );
}
