import type { AxiosAdapter } from 'axios';

/** The part of a Socket.IO client socket that the app uses. */
export interface ServerSocket {
  readonly connected: boolean;
  /** False after the server refused or closed the connection, when Socket.IO stops reconnecting. */
  readonly active: boolean;
  connect(): unknown;
  disconnect(): unknown;
  emit(event: string, ...values: unknown[]): unknown;
  on(event: string, listener: (payload: unknown) => void): unknown;
  off(event: string, listener: (payload: unknown) => void): unknown;
}

export interface ServerGateway {
  url: string;
  httpAdapter: AxiosAdapter | 'xhr';
  /** Returns a socket that is not connected yet. */
  createSocket(getAccessToken: () => string): ServerSocket;
}
