import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppProviders } from './AppProviders';
import type { Gateways } from './gateways';
import { RootNavigator } from './navigation/RootNavigator';
import { fontSources } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ gateways }: { gateways: Gateways }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders gateways={gateways}>
      <StatusBar style="light" />
      {isReady && <RootNavigator />}
    </AppProviders>
  );
}
