import { type InitialState, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCurrentUser } from '../hooks/useAccount';
import { useAppContext } from '../hooks/useAppContext';
import type { RootRoutes } from '../routes';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { AccountProvider } from './AccountProvider';
import { createLinkAction } from './deepLinks';
import { FeatureProviders } from './FeatureProviders';
import { ScreenStack } from './ScreenStack';
import { authScreens } from './stacks/authScreens';
import { mainScreens } from './stacks/mainScreens';

const ONBOARDING_SCREENS = { Onboarding: { component: OnboardingScreen } };

interface NavigatorProps {
  initialState?: InitialState;
}

export function RootNavigator({ initialState }: NavigatorProps) {
  const session = useStore(useAppContext().session.state);
  if (session.status === 'restoring') return null;
  if (session.status === 'signedOut') return <ScreenStack screens={authScreens} />;
  return (
    <AccountProvider key={session.user.id} profile={session.user}>
      <AccountNavigator initialState={initialState} />
    </AccountProvider>
  );
}

function AccountNavigator({ initialState }: NavigatorProps) {
  if (!useCurrentUser().isOnboarded) return <ScreenStack screens={ONBOARDING_SCREENS} />;
  return (
    <FeatureProviders>
      <MainNavigator initialState={initialState} />
    </FeatureProviders>
  );
}

function MainNavigator({ initialState }: NavigatorProps) {
  const { pendingLink } = useAppContext();
  const { path } = useStore(pendingLink);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !path) return;
    pendingLink.setState({ path: null });
    const action = createLinkAction(path);
    if (action) navigationRef.dispatch(action);
  }, [isReady, path, pendingLink, navigationRef]);

  return (
    <ScreenStack
      screens={mainScreens}
      initialState={initialState}
      navigationRef={navigationRef}
      onReady={() => setIsReady(true)}
    />
  );
}
