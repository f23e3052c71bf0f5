import type { ActivitySport } from '@outdo/domain';
import { spacing } from '../../theme';
import { Chip, Row } from '../ui';

interface SportFilterProps {
  /** Undefined selects both sports. */
  sport: ActivitySport | undefined;
  onChange: (sport: ActivitySport | undefined) => void;
}

export function SportFilter({ sport, onChange }: SportFilterProps) {
  return (
    <Row gap={spacing.sm}>
      <Chip label="All" isSelected={sport === undefined} onPress={() => onChange(undefined)} />
      <Chip label="Run" sport="run" isSelected={sport === 'run'} onPress={() => onChange('run')} />
      <Chip label="Ride" sport="ride" isSelected={sport === 'ride'} onPress={() => onChange('ride')} />
    </Row>
  );
}
