import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { StorageGateway } from '../gateways/storage.gateway';

export type PendingLinkStore = ReturnType<typeof createPendingLinkStore>;

/** Holds an opened link through sign-up, onboarding and a restart, until the app can show its screen. */
export function createPendingLinkStore(storage: StorageGateway) {
  return createStore<{ path: string | null }>()(
    persist((): { path: string | null } => ({ path: null }), {
      name: 'pending-link',
      storage: createJSONStorage(() => storage),
      // A link that arrives while the stored one is being read is the newer of the two.
      merge: (stored, current) => (current.path ? current : { ...current, ...(stored as object) }),
    }),
  );
}
