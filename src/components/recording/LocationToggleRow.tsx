import { useGateways, useToast } from '../../hooks/useAppContext';
import { useLocationSetting } from '../../hooks/useLocationSetting';
import { useRecordingState } from '../../hooks/useRecording';
import { ToggleRow } from '../ui';

export function LocationToggleRow() {
  const { links } = useGateways();
  const showToast = useToast();
  const { recording } = useRecordingState();
  const { canReadPosition, turnOn, turnOff } = useLocationSetting();

  const turnOnLocation = () =>
    turnOn.mutate(undefined, {
      onSuccess: (access) => {
        if (access === 'granted' || access === 'approximate') return;
        showToast({
          message:
            access === 'servicesOff'
              ? "Your phone's location is switched off."
              : "Allow location for Outdo in your phone's settings.",
          tone: 'error',
          action: { label: 'Open settings', onPress: () => void links.openAppSettings() },
        });
      },
    });

  const turnOffLocation = () => {
    if (recording) showToast({ message: `Save or discard your ${recording.sport} first.`, tone: 'error' });
    else turnOff.mutate();
  };

  return (
    <ToggleRow
      icon="navigate-outline"
      title="Location"
      subtitle="For recording, and for routes and venues near you. When it's off, your home city is used."
      value={canReadPosition}
      onChange={(isOn) => (isOn ? turnOnLocation() : turnOffLocation())}
    />
  );
}
