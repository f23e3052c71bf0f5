import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { colors, heights, radii } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this share of the window, the labels take a smaller size. */
const MIN_SEGMENT_WIDTH = 90;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isCrowded = useWindowDimensions().width / options.length < MIN_SEGMENT_WIDTH;
  return (
    <Track role="tablist">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, flexShrink: 1, minHeight: heights.touchTarget - 2, paddingVertical: 3 }}
          >
            <Segment $isSelected={isSelected}>
              <Text
                variant={isCrowded ? 'caption' : 'secondaryStrong'}
                color={isSelected ? colors.text : colors.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </Text>
            </Segment>
          </Touchable>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  padding: 0 3px;
  flex-direction: row;
  border-radius: ${radii.control}px;
  border: 1px solid ${colors.border};
  background-color: ${colors.surface};
`;

const Segment = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  padding: 0 2px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-radius: 11px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.surfaceSelected : colors.transparent)};
`;
