import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, ErrorBoundary, ToastHost } from './components/ui';
import type { Gateways } from './gateways';
import { AppContext, type AppContextValue } from './hooks/useAppContext';
import { createAuthService } from './services/auth.service';
import { createHttpClient } from './services/httpClient';
import { createQueryClient } from './services/queryClient';
import { createOverlayStore } from './store/overlay.store';
import { createPendingLinkStore } from './store/pendingLink.store';
import { SessionStore } from './store/session.store';
import { colors } from './theme';

function createAppContext(gateways: Gateways): AppContextValue {
  const auth = createAuthService(createHttpClient(gateways.server));
  return {
    gateways,
    auth,
    session: new SessionStore(gateways, auth),
    overlays: createOverlayStore(),
    pendingLink: createPendingLinkStore(gateways.storage),
  };
}

export function AppProviders({ gateways, children }: PropsWithChildren<{ gateways: Gateways }>) {
  const [context] = useState(() => createAppContext(gateways));
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void context.session.restoreSession();
    const storeLink = (path: string) => void context.pendingLink.setState({ path });
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribeFunctions = [
      gateways.network.onConnectivityChange((isOnline) => onlineManager.setOnline(isOnline)),
      gateways.links.onLinkOpen(storeLink),
      gateways.localNotifications.onNotificationOpen(storeLink),
      () => appStateSubscription.remove(),
      () => signedOutQueryClient.clear(),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [context, gateways, signedOutQueryClient]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <QueryClientProvider client={signedOutQueryClient}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </QueryClientProvider>
          <ToastHost />
          <DialogHost />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
