import type { ClipGateways } from './clip.gateways';
import type {
  HapticsGateway,
  LinkGateway,
  LocalNotificationGateway,
  NetworkGateway,
  ShareGateway,
  ViewGateways,
} from './device.gateways';
import type { MapGateways } from './map.gateways';
import type { MediaGateways } from './media.gateways';
import type { PushGateway, PushSource } from './push.gateway';
import type { RecordingGateways } from './recording.gateways';
import type { ServerGateway } from './server.gateway';
import type { ListableStorageGateway, StorageGateway } from './storage.gateway';
import type { WatchGateways } from './watch.gateways';

/** Everything outside the JavaScript runtime. An entry point passes it to `App`. */
export interface Gateways
  extends ViewGateways, RecordingGateways, MapGateways, MediaGateways, ClipGateways, WatchGateways {
  server: ServerGateway;
  storage: ListableStorageGateway;
  secureStorage: StorageGateway;
  network: NetworkGateway;
  links: LinkGateway;
  share: ShareGateway;
  haptics: HapticsGateway;
  localNotifications: LocalNotificationGateway;
  createPushGateway(source: PushSource): PushGateway;
  /** The ISO 3166 code of the device's region. */
  regionCode: string | null;
  createUuid(): string;
}
