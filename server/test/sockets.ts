import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { RealtimeEvent } from '../src/common/realtime';
import type { Caller, TestServer } from './test-server';

/** Connects a socket that closes with the test. Rejects if the server refuses the token. */
export async function connectSocket(server: TestServer, caller: NonNullable<Caller>): Promise<Socket> {
  const token = await server.getAccessToken(caller);
  const socket = io(server.url, { transports: ['websocket'], auth: { token }, reconnection: false });
  onTestFinished(() => void socket.disconnect());
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}

/** Returns whether the server allowed the subscription. */
export function subscribeToTopic(socket: Socket, topic: string): Promise<boolean> {
  return socket.emitWithAck('subscribe', topic) as Promise<boolean>;
}

export function waitForEvent<Payload>(socket: Socket, event: RealtimeEvent): Promise<Payload> {
  return new Promise((resolve) => socket.once(event, resolve));
}
