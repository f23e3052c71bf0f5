import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Chip, ChipGroup, Field } from '../../src/components/ui';
import type { HealthAccess, LocationAccess } from '../../src/gateways/recording.gateways';
import type { ReplayRoute } from '../gateways/recording/replayFixes';
import type { ReplayCondition } from '../gateways/recording/RouteReplay';
import type { PanelProps } from './PanelProps';

const ROUTES: Record<string, ReplayRoute> = {
  '1.2 km run': { distanceM: 1200, durationS: 360 },
  '5 km run': { distanceM: 5000, durationS: 1500 },
  '30 km ride': { distanceM: 30_000, durationS: 4200 },
  '10 h ride': { distanceM: 250_000, durationS: 36_000 },
};
const SPEEDS = { '1×': 1, '10×': 10, '60×': 60, '600×': 600 };
const CONDITIONS: Record<string, ReplayCondition> = {
  Moving: 'moving',
  Standing: 'standing',
  'Weak signal': 'weakSignal',
  'No signal': 'noSignal',
};
const LOCATION_ACCESS: Record<string, LocationAccess> = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
  Approximate: 'approximate',
  'Switched off': 'servicesOff',
};
const HEALTH_ACCESS: Record<string, HealthAccess> = {
  Allowed: 'granted',
  Denied: 'denied',
  Unavailable: 'unavailable',
};

export function RecordingPanel({ gateways: { location, health, routeReplay } }: PanelProps) {
  const replay = useStore(routeReplay.state);
  const [locationAccess, setLocationAccess] = useState<LocationAccess>();
  const [healthAccess, setHealthAccess] = useState(health.access);
  useEffect(() => void location.getAccess().then(setLocationAccess), [location]);

  return (
    <>
      <Options
        label="Route of the next recording"
        options={ROUTES}
        value={Object.values(ROUTES).find(({ distanceM }) => distanceM === replay.route.distanceM)}
        onChange={(route) => routeReplay.state.setState({ route })}
      />
      <Options
        label="Replay speed"
        options={SPEEDS}
        value={replay.speedFactor}
        onChange={(speedFactor) => routeReplay.state.setState({ speedFactor })}
      />
      <Options
        label="GPS"
        options={CONDITIONS}
        value={replay.condition}
        onChange={(condition) => routeReplay.state.setState({ condition })}
      />
      <Options
        label="Location permission"
        options={LOCATION_ACCESS}
        value={locationAccess}
        onChange={(access) => void location.setAccess(access).then(() => setLocationAccess(access))}
      />
      <Options
        label="Heart rate permission"
        options={HEALTH_ACCESS}
        value={healthAccess}
        onChange={(access) => setHealthAccess((health.access = access))}
      />
    </>
  );
}

interface OptionsProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function Options<Value>({ label, options, value, onChange }: OptionsProps<Value>) {
  return (
    <Field label={label}>
      <ChipGroup>
        {Object.entries(options).map(([name, option]) => (
          <Chip key={name} label={name} isSelected={option === value} onPress={() => onChange(option)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
