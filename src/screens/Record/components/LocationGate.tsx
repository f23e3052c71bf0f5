import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { Button, EmptyState, ErrorState, Header, Screen, ScrollContent } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { useLocationSetting } from '../../../hooks/useLocationSetting';

const PRECISE_SETTING_NAME = Platform.OS === 'android' ? 'Use precise location' : 'Precise Location';

const EXPLANATIONS = {
  toggleOff: {
    icon: 'navigate-outline',
    title: 'Location is off in Outdo',
    message: 'You turned it off in Settings. Turn it back on to record your route, distance and pace.',
  },
  undetermined: {
    icon: 'navigate-outline',
    title: 'Record with GPS',
    message: 'Outdo measures your route, distance and pace with your location. Allow it to start.',
  },
  denied: {
    icon: 'location-outline',
    title: 'Outdo needs your location',
    message:
      "Without it there's no route, distance or pace. In settings, allow location while using the app.",
  },
  approximate: {
    icon: 'locate-outline',
    title: 'Outdo needs your precise location',
    message: `An approximate position can't measure distance. In settings, turn on “${PRECISE_SETTING_NAME}”.`,
  },
  servicesOff: {
    icon: 'navigate-circle-outline',
    title: "Your phone's location is off",
    message: "Switch on location in your phone's settings, then come back to start.",
  },
} as const;

/** Shows its children only while location is precise enough to record, and otherwise explains what to do. */
export function LocationGate({ placeholder, children }: PropsWithChildren<{ placeholder: ReactNode }>) {
  const { links } = useGateways();
  const { setting, error, isCurrent, turnOn } = useLocationSetting();
  const { mutate: requestAccess } = turnOn;
  const isFirstUse = setting?.toggle === 'unset' && setting.access !== 'denied';
  const needsPrompt = isFirstUse || (setting?.toggle === 'on' && setting.access === 'undetermined');
  // Each change of access is a reason to ask again, such as location being switched on in Settings.
  const accessToResolve = useIsFocused() && isCurrent && needsPrompt ? setting?.access : undefined;

  useEffect(() => {
    if (accessToResolve) requestAccess();
  }, [accessToResolve, requestAccess]);

  if (error ?? turnOn.error) {
    return (
      <Screen header={<Header isModal />}>
        <ErrorState error={error ?? turnOn.error} onRetry={() => requestAccess()} />
      </Screen>
    );
  }
  if (!setting || !isCurrent) return placeholder;
  const reason = setting.toggle === 'off' ? 'toggleOff' : setting.access;
  if (reason === 'granted') return setting.toggle === 'on' ? children : placeholder;

  const footer =
    reason === 'toggleOff' || reason === 'undetermined' ? (
      <Button
        label="Turn on location"
        flex={1}
        isLoading={turnOn.isPending}
        onPress={() => requestAccess()}
      />
    ) : (
      <>
        <Button label="Try again" variant="secondary" flex={1} onPress={() => requestAccess()} />
        <Button label="Open settings" flex={1.3} onPress={() => links.openAppSettings()} />
      </>
    );
  return (
    <Screen header={<Header title="Record" isModal />} footer={footer}>
      <ScrollContent>
        <EmptyState {...EXPLANATIONS[reason]} sports={['run', 'ride']} />
      </ScrollContent>
    </Screen>
  );
}
