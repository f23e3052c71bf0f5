import type { Gateways } from '../gateways';
import type { AuthService } from '../services/auth.service';
import type { OverlayStore } from '../store/overlay.store';
import type { PendingLinkStore } from '../store/pendingLink.store';
import type { SessionStore } from '../store/session.store';
import { createRequiredContext } from './createRequiredContext';

export interface AppContextValue {
  gateways: Gateways;
  auth: AuthService;
  session: SessionStore;
  overlays: OverlayStore;
  pendingLink: PendingLinkStore;
}

export const [AppContext, useAppContext] = createRequiredContext<AppContextValue>('AppContext');

export function useGateways(): Gateways {
  return useAppContext().gateways;
}

export function useToast() {
  return useAppContext().overlays.getState().showToast;
}

export function useConfirmation() {
  return useAppContext().overlays.getState().requestConfirmation;
}

/** Returns a function that opens the screen of a deep link path. */
export function useOpenPath() {
  const { pendingLink } = useAppContext();
  return (path: string) => void pendingLink.setState({ path });
}
