import { BehaviorSubject, type Observable, ReplaySubject, Subject } from 'rxjs';
import type {
  LinkGateway,
  LocalNotification,
  LocalNotificationGateway,
  NetworkGateway,
  Reminder,
  ShareGateway,
  Unsubscribe,
} from '../../src/gateways/device.gateways';
import type { PushGateway, PushMessage } from '../../src/gateways/push.gateway';
import type { ListableStorageGateway } from '../../src/gateways/storage.gateway';

export function subscribeToValues<Value>(
  observable: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  const subscription = observable.subscribe(listener);
  return () => subscription.unsubscribe();
}

export class MemoryStorage implements ListableStorageGateway {
  readonly items = new Map<string, string>();
  getAllKeys = () => Promise.resolve([...this.items.keys()]);
  getItem = (key: string) => Promise.resolve(this.items.get(key) ?? null);
  setItem = (key: string, value: string) => Promise.resolve(void this.items.set(key, value));
  removeItem = (key: string) => Promise.resolve(void this.items.delete(key));
}

export class FakeNetworkGateway implements NetworkGateway {
  readonly isOnline$ = new BehaviorSubject(true);
  onConnectivityChange = (listener: (isOnline: boolean) => void) =>
    subscribeToValues(this.isOnline$, listener);
}

export class FakeLinkGateway implements LinkGateway {
  private readonly path$ = new ReplaySubject<string>(1);
  readonly openedUrls: string[] = [];
  onLinkOpen = (listener: (path: string) => void) => subscribeToValues(this.path$, listener);
  openUrl = (url: string) => Promise.resolve(void this.openedUrls.push(url));
  openAppSettings = () => this.openUrl('app-settings:');

  openLink(path: string): void {
    this.path$.next(path);
  }
}

export type SharedItem =
  { type: 'text'; message: string } | { type: 'file'; uri: string; mimeType: string } | { type: 'view' };

export class FakeShareGateway implements ShareGateway {
  readonly items$ = new BehaviorSubject<SharedItem[]>([]);
  shareText = (message: string) => this.addItem({ type: 'text', message });
  shareFile = (uri: string, mimeType: string) => this.addItem({ type: 'file', uri, mimeType });
  shareView = () => this.addItem({ type: 'view' });

  private addItem(item: SharedItem): Promise<void> {
    return Promise.resolve(this.items$.next([...this.items$.value, item]));
  }
}

export class FakeLocalNotificationGateway implements LocalNotificationGateway {
  readonly shownNotifications: LocalNotification[] = [];
  readonly remindersByGroup = new Map<string, Reminder[]>();
  readonly openedPath$ = new Subject<string>();
  showNotification = (notification: LocalNotification) =>
    Promise.resolve(void this.shownNotifications.push(notification));
  replaceReminders = (group: string, reminders: Reminder[]) =>
    Promise.resolve(void this.remindersByGroup.set(group, reminders));
  cancelAllReminders = () => Promise.resolve(this.remindersByGroup.clear());
  onNotificationOpen = (listener: (path: string) => void) => subscribeToValues(this.openedPath$, listener);
}

/** Adds scripted notifications to those of the gateway that it wraps. */
export class ScriptedPush {
  private readonly message$ = new Subject<PushMessage>();

  emitMessage(message: Pick<PushMessage, 'category' | 'type' | 'title' | 'body' | 'path'>): void {
    const createdAt = new Date().toISOString();
    this.message$.next({ id: crypto.randomUUID(), actor: null, isRead: false, createdAt, ...message });
  }

  wrapGateway(gateway: PushGateway): PushGateway {
    return {
      register: (token) => gateway.register(token),
      onMessage: (handler) => {
        const unsubscribeFunctions = [gateway.onMessage(handler), subscribeToValues(this.message$, handler)];
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },
    };
  }
}
