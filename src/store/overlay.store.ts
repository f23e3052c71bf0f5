import { createStore } from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  dialog: (Confirmation & { answer: (isConfirmed: boolean) => void }) | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Resolves to whether the athlete confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;

export function createOverlayStore() {
  return createStore<OverlayState>((set) => ({
    toast: null,
    dialog: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        const answer = (isConfirmed: boolean) => {
          set({ dialog: null });
          resolve(isConfirmed);
        };
        set({ dialog: { ...confirmation, answer } });
      }),
  }));
}
