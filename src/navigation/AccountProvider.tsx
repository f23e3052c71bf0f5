import { useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { plainToInstance } from 'class-transformer';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { skip } from 'rxjs';
import { AccountContext, CurrentUserContext, useService } from '../hooks/useAccount';
import { useAppContext } from '../hooks/useAppContext';
import { CurrentUser } from '../models/user.model';
import type { ApiSchemas } from '../services/api.types';
import { createHttpClient } from '../services/httpClient';
import { createPersistOptions, createQueryClient } from '../services/queryClient';
import { createSocketClient } from '../services/socketClient';
import { createUsersService } from '../services/users.service';

/** Owns the HTTP client, socket and cache of one account. */
export function AccountProvider({
  profile,
  children,
}: PropsWithChildren<{ profile: ApiSchemas['OwnProfile'] }>) {
  const { gateways, session } = useAppContext();
  const currentUser = useMemo(() => plainToInstance(CurrentUser, profile), [profile]);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(gateways.storage, profile.id, () => session.isSignedIn(profile.id)),
  );
  const [account] = useState(() => {
    const credentials = session.createCredentials(profile.id);
    return {
      userId: profile.id,
      http: createHttpClient(gateways.server, credentials),
      socket: createSocketClient(gateways.server, credentials),
    };
  });

  useEffect(() => {
    const connection = account.socket.openConnection();
    // Events sent while the socket was down are lost, so a reconnection makes everything stale.
    connection.add(
      account.socket.connect$.pipe(skip(1)).subscribe(() => void queryClient.invalidateQueries()),
    );
    return () => {
      connection.unsubscribe();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return (
    // The restored cache draws the screens at once, but anything in it may have changed since it was stored.
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries()}
    >
      <AccountContext value={account}>
        <ProfileRefresher />
        <CurrentUserContext value={currentUser}>{children}</CurrentUserContext>
      </AccountContext>
    </PersistQueryClientProvider>
  );
}

/** Keeps the session's stored profile equal to the server's. */
function ProfileRefresher() {
  const { session } = useAppContext();
  const users = useService(createUsersService);
  const { data: profile } = useQuery({
    queryKey: ['me'],
    queryFn: users.getOwnProfile,
    meta: { isPersisted: false },
  });
  useEffect(() => {
    if (profile) void session.saveProfile(profile);
  }, [profile, session]);
  return null;
}
