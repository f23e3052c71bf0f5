import styled from 'styled-components/native';
import { colors, radii } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Track $isOn={value}>
            <Thumb />
          </Track>
        }
      />
    </Touchable>
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 3px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: ${radii.full}px;
  background-color: ${({ $isOn }) => ($isOn ? colors.accent : colors.surfaceSelected)};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${colors.text};
`;
