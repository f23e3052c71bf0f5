import type { Observable } from 'rxjs';
import type { PushMessage } from '../gateways/push.gateway';
import { createRequiredContext } from './createRequiredContext';
import { useSubscription } from './useSubscription';

const [PushMessagesContext, usePushMessages] =
  createRequiredContext<Observable<PushMessage>>('PushMessagesContext');

export { PushMessagesContext };

/** Calls `listener` for each notification that arrives while the app runs. */
export function usePushMessage(listener: (message: PushMessage) => void): void {
  useSubscription(usePushMessages(), listener);
}
