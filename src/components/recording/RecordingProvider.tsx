import type { PropsWithChildren } from 'react';

export function RecordingProvider({ children }: PropsWithChildren) {
  return children;
}
