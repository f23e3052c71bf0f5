import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormError, Header, Notice, PasswordField, Screen, ScrollContent } from '../../components/ui';
import { useToast } from '../../hooks/useAppContext';
import { useChangePassword } from '../../hooks/useUsers';
import type { ScreenProps } from '../../routes';
import { currentPasswordField, newPasswordField } from '../../utils/formSchemas';

const schema = z.object({ currentPassword: currentPasswordField, newPassword: newPasswordField });

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>) {
  const changePassword = useChangePassword();
  const showToast = useToast();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const closeForm = () => {
    showToast({ message: 'Your password is changed.' });
    navigation.goBack();
  };
  const submitForm = handleSubmit((values) => changePassword.mutate(values, { onSuccess: closeForm }));

  return (
    <Screen
      header={<Header title="Change password" />}
      footer={
        <Button
          flex={1}
          label="Save password"
          isLoading={changePassword.isPending}
          onPress={() => submitForm()}
        />
      }
    >
      <ScrollContent>
        <FormError error={changePassword.error} onRetry={submitForm} />
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Notice
          icon="phone-portrait-outline"
          message="You stay signed in here, and are signed out everywhere else."
        />
      </ScrollContent>
    </Screen>
  );
}
