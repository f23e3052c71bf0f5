import type { PropsWithChildren } from 'react';

export function WatchProvider({ children }: PropsWithChildren) {
  return children;
}
