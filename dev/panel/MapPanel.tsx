import { useState } from 'react';
import { ToggleRow } from '../../src/components/ui';
import type { PanelProps } from './PanelProps';

export function MapPanel({ gateways: { mapTiles } }: PanelProps) {
  const [isAvailable, setIsAvailable] = useState(mapTiles.isAvailable);
  const changeAvailability = (value: boolean) => {
    mapTiles.isAvailable = value;
    setIsAvailable(value);
  };
  return <ToggleRow title="Map tiles load" value={isAvailable} onChange={changeAvailability} />;
}
