import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EmailField } from '../../components/ui';
import { useRequestPasswordReset } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { emailField } from '../../utils/formSchemas';
import { AuthForm } from './components/AuthForm';

const schema = z.object({ email: emailField });

export function PasswordResetRequestScreen({ route, navigation }: ScreenProps<'PasswordResetRequest'>) {
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: route.params });
  const submitForm = handleSubmit(({ email }) =>
    requestReset.mutate(email, { onSuccess: () => navigation.navigate('PasswordReset', { email }) }),
  );
  return (
    <AuthForm
      title="Reset your password"
      subtitle="We'll email you a six-digit code."
      submitLabel="Send code"
      request={requestReset}
      onSubmit={submitForm}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
