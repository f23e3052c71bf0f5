import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, EmailField, PasswordField } from '../../components/ui';
import { useSignIn } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { currentPasswordField, emailField } from '../../utils/formSchemas';
import { AuthForm } from './components/AuthForm';

const schema = z.object({ email: emailField, password: currentPasswordField });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signIn.mutate(values));
  return (
    <AuthForm
      title="Welcome back"
      subtitle="Your rivals have been training."
      submitLabel="Sign in"
      request={signIn}
      onSubmit={submitForm}
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Forgot your password?"
        variant="text"
        isSmall
        onPress={() => navigation.navigate('PasswordResetRequest', { email: getValues('email') })}
      />
    </AuthForm>
  );
}
