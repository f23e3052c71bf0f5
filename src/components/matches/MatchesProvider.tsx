import type { PropsWithChildren } from 'react';

export function MatchesProvider({ children }: PropsWithChildren) {
  return children;
}
