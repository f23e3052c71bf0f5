import type { PropsWithChildren } from 'react';

export function NotificationsProvider({ children }: PropsWithChildren) {
  return children;
}
