import type { Observable } from 'rxjs';
import type { ApiSchemas } from '../services/api.types';
import type { Unsubscribe } from './device.gateways';

export type PushMessage = ApiSchemas['Notification'];

export interface PushGateway {
  /** Starts delivery for the account that `token` identifies. Returns the function that stops it. */
  register(token: string): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** What the signed-in session offers to a push adapter. */
export interface PushSource {
  notification$: Observable<PushMessage>;
  connect$: Observable<void>;
  listLatestNotifications(): Promise<PushMessage[]>;
}
