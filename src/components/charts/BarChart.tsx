import { Pressable, StyleSheet, View } from 'react-native';
import { colors, spacing, withOpacity } from '../../theme';
import { Column, Row, Text } from '../ui';

const MIN_BAR_HEIGHT = 4;

interface ChartBar {
  value: number;
  /** The accessibility label, such as "Week of 4 Jan, 31.2 km". */
  label: string;
}

interface BarChartProps {
  bars: ChartBar[];
  /** Spread evenly under the bars. */
  axisLabels?: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  color?: string;
  height?: number;
}

export function BarChart({
  bars,
  axisLabels = [],
  selectedIndex,
  onSelect,
  color = colors.accent,
  height = 96,
}: BarChartProps) {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Column gap={spacing.sm}>
      <Row align="stretch" role="radiogroup" style={{ height, marginHorizontal: -3 }}>
        {bars.map(({ value, label }, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={label}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
                borderRadius: 6,
                backgroundColor: index === selectedIndex ? color : withOpacity(color, 0.3),
              }}
            />
          </Pressable>
        ))}
      </Row>
      <Row justify="space-between">
        {axisLabels.map((axisLabel, index) => (
          <Text key={index} variant="secondary">
            {axisLabel}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: 3 } });
