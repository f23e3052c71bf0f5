import type { PropsWithChildren } from 'react';

export function BadgesProvider({ children }: PropsWithChildren) {
  return children;
}
