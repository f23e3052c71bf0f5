import type { PropsWithChildren } from 'react';

export function MessagesProvider({ children }: PropsWithChildren) {
  return children;
}
