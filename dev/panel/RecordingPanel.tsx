import type { PanelProps } from './PanelProps';

export function RecordingPanel(_props: PanelProps) {
  return null;
}
