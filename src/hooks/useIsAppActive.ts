import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocusState = (listener: () => void) => focusManager.subscribe(listener);

/** False while the app is in the background or the phone is locked. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
