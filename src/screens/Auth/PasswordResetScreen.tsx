import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField, PasswordField } from '../../components/ui';
import { useRequestPasswordReset, useResetPassword } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { codeField, newPasswordField } from '../../utils/formSchemas';
import { AuthForm, CODE_INPUT } from './components/AuthForm';
import { ResendCodeButton } from './components/ResendCodeButton';

const schema = z.object({ code: codeField, password: newPasswordField });

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { email } = route.params;
  const resetPassword = useResetPassword();
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => resetPassword.mutate({ ...values, email }));
  return (
    <AuthForm
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way.`}
      submitLabel="Set password and sign in"
      request={resetPassword}
      onSubmit={submitForm}
    >
      <FormField control={control} name="code" {...CODE_INPUT} />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint="This signs you out on your other devices."
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton request={requestReset} recipient={email} />
    </AuthForm>
  );
}
