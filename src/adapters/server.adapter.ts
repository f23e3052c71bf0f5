import { io } from 'socket.io-client';
import type { ServerGateway } from '../gateways/server.gateway';

export function createServerAdapter(url: string): ServerGateway {
  return {
    url,
    // React Native's fetch rejects file parts in a form and reports no upload progress.
    httpAdapter: 'xhr',
    createSocket: (getAccessToken) =>
      io(url, {
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
        auth: (sendAuth) => sendAuth({ token: getAccessToken() }),
      }),
  };
}
