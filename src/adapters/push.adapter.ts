import { concatMap, distinct, EMPTY, filter, from, merge, mergeMap, catchError, Subject } from 'rxjs';
import type { PushGateway, PushMessage, PushSource } from '../gateways/push.gateway';

/** Delivers notifications from the socket, and after a reconnect those that were sent in between. */
export function createSocketPushAdapter(source: PushSource): PushGateway {
  const message$ = new Subject<PushMessage>();
  return {
    // The socket already carries the access token, so `token` adds nothing here.
    register() {
      const registeredAtMs = Date.now();
      const missed$ = source.connect$.pipe(
        concatMap(() => from(source.listLatestNotifications()).pipe(catchError(() => EMPTY))),
        mergeMap((messages) => [...messages].reverse()),
        filter((message) => !message.isRead && Date.parse(message.createdAt) >= registeredAtMs),
      );
      const subscription = merge(source.notification$, missed$)
        .pipe(distinct((message) => message.id))
        .subscribe((message) => message$.next(message));
      return () => subscription.unsubscribe();
    },
    onMessage(handler) {
      const subscription = message$.subscribe(handler);
      return () => subscription.unsubscribe();
    },
  };
}
