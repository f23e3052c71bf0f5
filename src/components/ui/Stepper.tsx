import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Stat } from './Stat';

interface StepperProps extends PropsWithChildren {
  /** Names the value for screen readers: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  step?: number;
  min?: number;
  max?: number;
  unit?: string;
}

/** Minus and plus buttons around a value. Children, such as a text input, replace the plain numeral. */
export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = Infinity,
  unit,
  children,
}: StepperProps) {
  return (
    <Frame>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Row flex={1} justify="center">
        {children ?? <Stat value={value} unit={unit} variant="title" align="center" />}
      </Row>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Frame>
  );
}

const Frame = styled.View`
  padding: ${spacing.sm}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  border-radius: ${radii.control}px;
  border: 1px solid ${colors.border};
  background-color: ${colors.surface};
`;
