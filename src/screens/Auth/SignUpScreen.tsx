import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EmailField, FormField, PasswordField } from '../../components/ui';
import { useSignUp } from '../../hooks/useAuth';
import { displayNameField, emailField, newPasswordField } from '../../utils/formSchemas';
import { AuthForm } from './components/AuthForm';

const schema = z.object({ displayName: displayNameField, email: emailField, password: newPasswordField });

export function SignUpScreen() {
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signUp.mutate(values));
  return (
    <AuthForm
      title="Create your account"
      subtitle="A minute from now you can pick your first rival."
      submitLabel="Create account"
      request={signUp}
      onSubmit={submitForm}
    >
      <FormField
        control={control}
        name="displayName"
        label="Name"
        placeholder="How other athletes see you"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint="At least 8 characters."
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
