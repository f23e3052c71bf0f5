import type { PanelProps } from './PanelProps';

export function WatchPanel(_props: PanelProps) {
  return null;
}
