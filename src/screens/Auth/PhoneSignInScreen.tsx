import { type CountryCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '../../components/ui';
import { useGateways } from '../../hooks/useAppContext';
import { useRequestPhoneCode } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { AuthForm } from './components/AuthForm';
import { CountryPicker } from './components/CountryPicker';

export function PhoneSignInScreen({ navigation }: ScreenProps<'PhoneSignIn'>) {
  const { regionCode } = useGateways();
  const [country, setCountry] = useState<CountryCode>(
    regionCode && isSupportedCountry(regionCode) ? regionCode : 'US',
  );
  const requestCode = useRequestPhoneCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { phone: '' } });

  const submitForm = handleSubmit((values) => {
    const phoneNumber = parsePhoneNumberFromString(values.phone, country);
    if (!phoneNumber?.isValid())
      return setError('phone', { message: "That isn't a phone number. Check the digits and the country." });
    const phone = phoneNumber.formatInternational();
    requestCode.mutate(phone, { onSuccess: () => navigation.navigate('PhoneCode', { phone }) });
  });

  return (
    <AuthForm
      title="What's your number?"
      subtitle="We'll text you a code. Other athletes never see your number."
      submitLabel="Send code"
      request={requestCode}
      onSubmit={submitForm}
    >
      <CountryPicker value={country} onChange={setCountry} />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </AuthForm>
  );
}
