import { useMemo } from 'react';
import type { ServerEvent } from '../services/socketClient';
import { useAccount } from './useAccount';
import { useSubscription } from './useSubscription';

export function useSocketEvent<Payload>(event: ServerEvent, listener: (payload: Payload) => void): void {
  const { socket } = useAccount();
  useSubscription(
    useMemo(() => socket.observeEvent<Payload>(event), [socket, event]),
    listener,
  );
}
