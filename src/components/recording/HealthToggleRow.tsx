import { useCurrentUser } from '../../hooks/useAccount';
import { useConfirmation, useGateways, useToast } from '../../hooks/useAppContext';
import { useUpdateProfile } from '../../hooks/useUsers';
import { ToggleRow } from '../ui';

export function HealthToggleRow() {
  const { health } = useGateways();
  const { healthOptIn } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const turnOnHeartRate = async () => {
    const access = await health.requestAccess().catch(() => 'unavailable' as const);
    if (access === 'granted') return updateProfile.mutate({ healthOptIn: true });
    showToast({
      message:
        access === 'denied'
          ? `Allow Outdo to read heart rate in ${health.storeName}, then try again.`
          : `${health.storeName} isn't available on this phone.`,
      tone: 'error',
    });
  };

  const turnOffHeartRate = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off heart rate?',
      message: `This erases the heart rate from all your Outdo activities, for good. ${health.storeName} keeps its own copy.`,
      confirmLabel: 'Turn off and erase',
      isDestructive: true,
    });
    if (isConfirmed) updateProfile.mutate({ healthOptIn: false });
  };

  return (
    <ToggleRow
      icon="heart-outline"
      title="Heart rate"
      subtitle={`Added to your runs and rides from ${health.storeName}. Only you can see it.`}
      value={healthOptIn}
      onChange={(isOn) => void (isOn ? turnOnHeartRate() : turnOffHeartRate())}
    />
  );
}
