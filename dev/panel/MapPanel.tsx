import type { PanelProps } from './PanelProps';

export function MapPanel(_props: PanelProps) {
  return null;
}
