import { useMemo } from 'react';
import type { CurrentUser } from '../models/user.model';
import type { HttpClient } from '../services/httpClient';
import type { SocketClient } from '../services/socketClient';
import { createRequiredContext } from './createRequiredContext';

/** The connections of the signed-in account. They stop working when it signs out. */
export interface Account {
  userId: string;
  http: HttpClient;
  socket: SocketClient;
}

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
export const [CurrentUserContext, useCurrentUser] = createRequiredContext<CurrentUser>('CurrentUserContext');

/** Binds a resource's service to the signed-in account. */
export function useService<Service>(createService: (http: HttpClient) => Service): Service {
  const { http } = useAccount();
  return useMemo(() => createService(http), [createService, http]);
}
