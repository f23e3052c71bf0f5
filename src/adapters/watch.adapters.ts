import { Platform } from 'react-native';
import type { WatchGateway, WatchGateways } from '../gateways/watch.gateways';

/** Importing the adapter loads a native module that only iOS has. */
function loadAppleWatchAdapter(): WatchGateway {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would also run on Android.
  return (require('./appleWatch.adapter') as typeof import('./appleWatch.adapter')).appleWatchAdapter;
}

export const watchAdapters: WatchGateways = { watch: Platform.OS === 'ios' ? loadAppleWatchAdapter() : null };
