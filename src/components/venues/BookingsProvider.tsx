import type { PropsWithChildren } from 'react';

export function BookingsProvider({ children }: PropsWithChildren) {
  return children;
}
