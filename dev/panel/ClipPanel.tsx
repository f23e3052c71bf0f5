import type { PanelProps } from './PanelProps';

export function ClipPanel(_props: PanelProps) {
  return null;
}
