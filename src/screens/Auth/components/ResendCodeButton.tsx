import type { UseMutationResult } from '@tanstack/react-query';
import { Button, FormError } from '../../../components/ui';
import { useToast } from '../../../hooks/useAppContext';

export function ResendCodeButton<Recipient>({
  request,
  recipient,
}: {
  request: UseMutationResult<void, Error, Recipient>;
  recipient: Recipient;
}) {
  const showToast = useToast();
  const resendCode = () =>
    request.mutate(recipient, { onSuccess: () => showToast({ message: 'A new code is on its way.' }) });
  return (
    <>
      <Button
        label="Send a new code"
        variant="text"
        isSmall
        isLoading={request.isPending}
        onPress={resendCode}
      />
      <FormError error={request.error} />
    </>
  );
}
