import { useReducer } from 'react';
import { Button, ToggleRow } from '../../src/components/ui';
import type { PanelProps } from './PanelProps';

export function ClipPanel({ gateways: { clipDevice, gallery } }: PanelProps) {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const bindSetting = <Key extends string>(settings: Record<NoInfer<Key>, boolean>, key: Key) => ({
    value: settings[key],
    onChange: (value: boolean) => {
      settings[key] = value;
      rerender();
    },
  });
  return (
    <>
      <ToggleRow title="Clip imagery loads" {...bindSetting(clipDevice, 'hasTiles')} />
      <ToggleRow title="Video encoder" {...bindSetting(clipDevice, 'hasEncoder')} />
      <ToggleRow title="Gallery permission" {...bindSetting(gallery, 'isAllowed')} />
      <Button
        label="Crash the clip renderer"
        variant="secondary"
        isSmall
        onPress={() => clipDevice.event$.next({ type: 'crashed' })}
      />
    </>
  );
}
