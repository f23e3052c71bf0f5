import {
  finalize,
  fromEventPattern,
  map,
  merge,
  type Observable,
  share,
  startWith,
  type Subscription,
  switchMap,
  tap,
  timer,
  EMPTY,
  catchError,
  filter,
} from 'rxjs';
import type { ServerGateway } from '../gateways/server.gateway';
import type { Credentials } from './httpClient';

const REAUTHENTICATION_DELAY_MS = 2000;

export type ServerEvent =
  'message:new' | 'message:read' | 'match:update' | 'leaderboard:update' | 'notification:new';
export type SocketClient = ReturnType<typeof createSocketClient>;

export function createSocketClient(server: ServerGateway, credentials: Credentials) {
  const socket = server.createSocket(() => credentials.getAccessToken());
  const topicStreams = new Map<string, Observable<void>>();

  function observeEvent<Payload>(
    event: ServerEvent | 'connect' | 'connect_error' | 'disconnect',
  ): Observable<Payload> {
    return fromEventPattern<Payload>(
      (listener) => socket.on(event, listener),
      (listener) => socket.off(event, listener),
    );
  }

  /** Emits on each connection, after which anything that was missed must be fetched. */
  const connect$ = observeEvent<void>('connect');

  function createTopicStream(topic: string): Observable<void> {
    // The acknowledgement also emits, because the leaderboard may have changed before the subscription.
    const subscribed$ = connect$.pipe(
      startWith(undefined),
      filter(() => socket.connected),
      switchMap(() => new Promise<boolean>((resolve) => socket.emit('subscribe', topic, resolve))),
    );
    const update$ = observeEvent<{ topic: string }>('leaderboard:update').pipe(
      filter((update) => update.topic === topic),
    );
    return merge(subscribed$, update$).pipe(
      map(() => undefined),
      finalize(() => socket.emit('unsubscribe', topic)),
      share(),
    );
  }

  return {
    connect$,
    observeEvent,

    /** Emits whenever the leaderboard with this topic may have changed. */
    observeTopic(topic: string): Observable<void> {
      const stream = topicStreams.get(topic) ?? createTopicStream(topic);
      topicStreams.set(topic, stream);
      return stream;
    },

    /** Connects until the returned subscription ends. */
    openConnection(): Subscription {
      // Socket.IO reconnects with backoff after a network fault, but not after the server refuses a token.
      const subscription = merge(observeEvent('connect_error'), observeEvent('disconnect'))
        .pipe(
          filter(() => !socket.active),
          switchMap(() =>
            timer(REAUTHENTICATION_DELAY_MS).pipe(
              switchMap(() => credentials.refreshAccessToken()),
              catchError(() => EMPTY),
              tap({ complete: () => socket.connect() }),
            ),
          ),
        )
        .subscribe();
      subscription.add(() => socket.disconnect());
      socket.connect();
      return subscription;
    },
  };
}
