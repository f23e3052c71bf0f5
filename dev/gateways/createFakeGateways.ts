import { TextInput } from 'react-native';
import { createSocketPushAdapter } from '../../src/adapters/push.adapter';
import type { Gateways } from '../../src/gateways';
import type { PushSource } from '../../src/gateways/push.gateway';
import type { ServerGateway } from '../../src/gateways/server.gateway';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createClipFakes } from './clip.fakes';
import {
  FakeLinkGateway,
  FakeLocalNotificationGateway,
  FakeNetworkGateway,
  FakeShareGateway,
  ScriptedPush,
} from './device.fakes';
import type { FakeOptions } from './FakeOptions';
import { createMapFakes } from './map.fakes';
import { createMediaFakes } from './media.fakes';
import { createRecordingFakes } from './recording.fakes';
import { createWatchFakes } from './watch.fakes';

export type FakeGateways = ReturnType<typeof createFakeGateways>;

/** The stand-ins of the browser preview and the component tests. */
export function createFakeGateways(server: ServerGateway, options: FakeOptions) {
  const scriptedPush = new ScriptedPush();
  const gateways = {
    server,
    storage: options.storage,
    secureStorage: options.storage,
    network: new FakeNetworkGateway(),
    links: new FakeLinkGateway(),
    share: new FakeShareGateway(),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    localNotifications: new FakeLocalNotificationGateway(),
    createPushGateway: (source: PushSource) => scriptedPush.wrapGateway(createSocketPushAdapter(source)),
    regionCode: 'PT',
    createUuid: () => crypto.randomUUID(),
    SheetTextInput: TextInput,
    DateTimePicker: BrowserDateTimePicker,
    ...createRecordingFakes(options),
    ...createMapFakes(),
    ...createMediaFakes(options),
    ...createClipFakes(options),
    ...createWatchFakes(options),
  };
  return { ...(gateways satisfies Gateways), scriptedPush };
}
