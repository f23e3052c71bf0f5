import { useState } from 'react';
import { TextField } from '../../components/ui';
import { useGateways } from '../../hooks/useAppContext';
import { useRequestPhoneCode } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { hasErrorCode } from '../../services/ApiError';
import { AuthForm } from './components/AuthForm';
import { CountryPicker } from './components/CountryPicker';

export function PhoneSignInScreen({ navigation }: ScreenProps<'PhoneSignIn'>) {
  const [countryCode, setCountryCode] = useState(useGateways().regionCode ?? 'US');
  const [phone, setPhone] = useState('');
  const requestCode = useRequestPhoneCode();
  // Only the server knows each country's numbering plan.
  const isPhoneInvalid = hasErrorCode(requestCode.error, 'invalid_request');

  const submitForm = () => {
    const recipient = { phone: phone.trim(), countryCode };
    requestCode.mutate(recipient, { onSuccess: () => navigation.navigate('PhoneCode', recipient) });
  };

  return (
    <AuthForm
      title="What's your number?"
      subtitle="We'll text you a code. Other athletes never see your number."
      submitLabel="Send code"
      request={{ isPending: requestCode.isPending, error: isPhoneInvalid ? null : requestCode.error }}
      onSubmit={submitForm}
    >
      <CountryPicker value={countryCode} onChange={setCountryCode} />
      <TextField
        label="Phone number"
        value={phone}
        onChangeText={setPhone}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitForm}
        error={isPhoneInvalid ? "That isn't a phone number. Check the digits and the country." : undefined}
      />
    </AuthForm>
  );
}
