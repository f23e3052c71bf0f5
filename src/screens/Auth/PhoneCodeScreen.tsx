import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../components/ui';
import { useRequestPhoneCode, useVerifyPhoneCode } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { codeField } from '../../utils/formSchemas';
import { AuthForm, CODE_INPUT } from './components/AuthForm';
import { ResendCodeButton } from './components/ResendCodeButton';

const schema = z.object({ code: codeField });

export function PhoneCodeScreen({ route }: ScreenProps<'PhoneCode'>) {
  const recipient = route.params;
  const verifyCode = useVerifyPhoneCode();
  const requestCode = useRequestPhoneCode();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const submitForm = handleSubmit(({ code }) => verifyCode.mutate({ ...recipient, code }));
  return (
    <AuthForm
      title="Enter your code"
      subtitle={`We texted it to ${recipient.phone}. It works for 10 minutes.`}
      submitLabel="Continue"
      request={verifyCode}
      onSubmit={submitForm}
    >
      <FormField control={control} name="code" {...CODE_INPUT} onSubmitEditing={submitForm} />
      <ResendCodeButton request={requestCode} recipient={recipient} />
    </AuthForm>
  );
}
