// This import comes first: it defines the background location task, which runs without React.
import { recordingAdapters } from './src/adapters/recording.adapters';

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { clipAdapters } from './src/adapters/clip.adapters';
import { hapticsAdapter, linkAdapter, networkAdapter, shareAdapter } from './src/adapters/device.adapters';
import { localNotificationAdapter } from './src/adapters/localNotification.adapter';
import { mapAdapters } from './src/adapters/map.adapters';
import { mediaAdapters } from './src/adapters/media.adapters';
import { NativeDateTimePicker } from './src/adapters/NativeDateTimePicker';
import { createSocketPushAdapter } from './src/adapters/push.adapter';
import { secureStorageAdapter } from './src/adapters/secureStorage.adapter';
import { createServerAdapter } from './src/adapters/server.adapter';
import { watchAdapters } from './src/adapters/watch.adapters';
import { App } from './src/App';
import type { Gateways } from './src/gateways';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server when the app is built');

const gateways: Gateways = {
  server: createServerAdapter(apiUrl),
  storage: AsyncStorage,
  secureStorage: secureStorageAdapter,
  network: networkAdapter,
  links: linkAdapter,
  share: shareAdapter,
  haptics: hapticsAdapter,
  localNotifications: localNotificationAdapter,
  createPushGateway: createSocketPushAdapter,
  regionCode: getLocales()[0].regionCode,
  createUuid: randomUUID,
  SheetTextInput: BottomSheetTextInput,
  DateTimePicker: NativeDateTimePicker,
  ...recordingAdapters,
  ...mapAdapters,
  ...mediaAdapters,
  ...clipAdapters,
  ...watchAdapters,
};

registerRootComponent(() => <App gateways={gateways} />);
