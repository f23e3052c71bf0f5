import type { ServerSocket } from '../../src/gateways/server.gateway';

type Listener = (payload: unknown) => void;

/** The WebSocket stand-in. It accepts every subscription. */
export class MemorySocket implements ServerSocket {
  connected = false;
  readonly active = true;
  private readonly listeners = new Map<string, Set<Listener>>();

  connect(): void {
    this.connected = true;
    this.receiveEvent('connect');
  }

  disconnect(): void {
    this.connected = false;
    this.receiveEvent('disconnect');
  }

  emit(event: string, ...values: unknown[]): void {
    if (event === 'subscribe') (values[1] as (isAllowed: boolean) => void)(true);
  }

  on(event: string, listener: Listener): void {
    this.listeners.set(event, new Set(this.listeners.get(event)).add(listener));
  }

  off(event: string, listener: Listener): void {
    this.listeners.get(event)?.delete(listener);
  }

  /** Delivers an event as if the server had sent it. */
  receiveEvent(event: string, payload?: object): void {
    this.listeners.get(event)?.forEach((listener) => listener(payload));
  }
}
