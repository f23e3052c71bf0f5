import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Transaction } from './database';
import type { Authenticate, Session } from './route';

export type RealtimeEvent =
  'message:new' | 'message:read' | 'match:update' | 'leaderboard:update' | 'notification:new';

/** Returns whether the user may receive the events of the topic `<kind>:<id>`. */
type TopicGuard = (userId: string, id: string) => Promise<boolean>;

const getUserRoom = (userId: string) => `user:${userId}`;
const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
const getTopicRoom = (topic: string) => `topic:${topic}`;

/** Socket events across all server instances. Each is sent after its transaction commits. */
export class Realtime {
  private readonly server = new Server<never, Record<RealtimeEvent, (payload: object) => void>>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 10_000,
  });
  private readonly topicGuards = new Map<string, TopicGuard>();

  constructor(private readonly logger: Logger) {}

  attach(httpServer: HttpServer, pool: pg.Pool, authenticate: Authenticate): void {
    const logAdapterError = (error: Error) => this.logger.error({ err: error }, 'socket adapter failed');
    this.server.adapter(createAdapter(pool, { errorHandler: logAdapterError }));
    this.server.use((socket, next) => {
      authenticate(String(socket.handshake.auth.token)).then(
        (session) => {
          socket.data = session;
          next();
        },
        () => next(new Error('unauthorized')),
      );
    });
    this.server.on('connection', (socket) => this.handleConnection(socket));
    this.server.attach(httpServer);
  }

  /** Allows subscriptions to the topics `<kind>:<id>` for which `guard` returns true. */
  addTopicGuard(kind: string, guard: TopicGuard): void {
    this.topicGuards.set(kind, guard);
  }

  emitToUsers(transaction: Transaction, userIds: string[], event: RealtimeEvent, payload: object): void {
    // Socket.IO treats an empty room list as a broadcast to every socket.
    if (userIds.length === 0) return;
    transaction.runAfterCommit(() => this.server.to(userIds.map(getUserRoom)).emit(event, payload));
  }

  emitToTopic(transaction: Transaction, topic: string, event: RealtimeEvent, payload: object): void {
    transaction.runAfterCommit(() => this.server.to(getTopicRoom(topic)).emit(event, payload));
  }

  unsubscribeUser(transaction: Transaction, userId: string, topic: string): void {
    transaction.runAfterCommit(() => this.server.in(getUserRoom(userId)).socketsLeave(getTopicRoom(topic)));
  }

  disconnectSessions(transaction: Transaction, sessionIds: string[]): void {
    if (sessionIds.length === 0) return;
    transaction.runAfterCommit(() => this.server.in(sessionIds.map(getSessionRoom)).disconnectSockets(true));
  }

  /** Disconnects the sockets, and closes the HTTP server once its requests have finished. */
  async close(): Promise<void> {
    await this.server.close();
  }

  private handleConnection(socket: Socket): void {
    const { userId, sessionId } = socket.data as Session;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    socket.on('unsubscribe', (topic: unknown) => {
      if (typeof topic === 'string') void socket.leave(getTopicRoom(topic));
    });
    socket.on('subscribe', async (topic: unknown, acknowledge: unknown) => {
      const isAllowed = typeof topic === 'string' && (await this.canSubscribe(userId, topic));
      if (isAllowed) await socket.join(getTopicRoom(topic));
      if (typeof acknowledge === 'function') (acknowledge as (isAllowed: boolean) => void)(isAllowed);
    });
  }

  private async canSubscribe(userId: string, topic: string): Promise<boolean> {
    const [kind = '', ...idParts] = topic.split(':');
    try {
      return (await this.topicGuards.get(kind)?.(userId, idParts.join(':'))) ?? false;
    } catch (error) {
      this.logger.warn({ err: error, kind }, 'topic guard failed');
      return false;
    }
  }
}
