import { Button, Field, ListCard, ListRow, ToggleRow } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useToast } from '../../../hooks/useAppContext';
import { useResendConfirmationLink, useUpdateProfile } from '../../../hooks/useUsers';

export function EmailSettings() {
  const { email, isEmailConfirmed, isEmailReminderEnabled } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const resendLink = useResendConfirmationLink();
  const showToast = useToast();
  if (!email) return null;

  const pendingValue = updateProfile.isPending ? updateProfile.variables.isEmailReminderEnabled : undefined;
  const resendButton = (
    <Button
      label="Resend"
      variant="secondary"
      isSmall
      isLoading={resendLink.isPending}
      onPress={() =>
        resendLink.mutate(undefined, { onSuccess: () => showToast({ message: 'We sent the link again.' }) })
      }
    />
  );

  return (
    <Field label="Email">
      <ListCard>
        <ListRow icon="mail-outline" title={email} subtitle={isEmailConfirmed ? 'Confirmed' : undefined} />
        {!isEmailConfirmed && (
          <ListRow
            icon="alert-circle-outline"
            title="Not confirmed"
            subtitle="Open the link we sent to get reminders"
            trailing={resendButton}
          />
        )}
        <ToggleRow
          icon="alarm-outline"
          title="Email reminders"
          subtitle="When an invitation, a request or a score is unread for an hour"
          value={pendingValue ?? isEmailReminderEnabled}
          onChange={(value) => updateProfile.mutate({ isEmailReminderEnabled: value })}
        />
      </ListCard>
    </Field>
  );
}
