import { useStore } from 'zustand';
import { Chip, ChipGroup, Field, ToggleRow } from '../../src/components/ui';
import type { WatchStatus } from '../../src/gateways/watch.gateways';
import type { PanelProps } from './PanelProps';
import { WatchFace } from './WatchFace';

const STATUSES: Record<string, WatchStatus> = {
  Installed: 'ready',
  'Not installed': 'notInstalled',
  'Not paired': 'notPaired',
};

export function WatchPanel({ gateways: { watch } }: PanelProps) {
  const { status, isInRange, isDroppingContexts } = useStore(watch.state);
  return (
    <Field label="Watch">
      {status === 'ready' && <WatchFace watch={watch} />}
      <ToggleRow title="Out of range" value={!isInRange} onChange={(isOn) => watch.setInRange(!isOn)} />
      <ToggleRow
        title="Lose acknowledgements"
        value={isDroppingContexts}
        onChange={(isOn) => watch.state.setState({ isDroppingContexts: isOn })}
      />
      <ChipGroup>
        {Object.entries(STATUSES).map(([label, option]) => (
          <Chip
            key={label}
            label={label}
            isSelected={option === status}
            onPress={() => watch.setStatus(option)}
          />
        ))}
        <Chip label="Transfer again" onPress={() => watch.transferOutbox()} />
      </ChipGroup>
    </Field>
  );
}
