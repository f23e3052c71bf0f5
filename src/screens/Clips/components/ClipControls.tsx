import type { ClipMetric } from '../../../clipRenderer/protocol';
import { Chip, ChipRow, Column, Row, SegmentedControl } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { ClipOptions, MetricOption } from '../clipOptions';

const MAP_TYPES = [
  { value: 'standard', label: 'Map' },
  { value: 'satellite', label: 'Satellite' },
] as const;
const FORMATS = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
] as const;

interface ClipControlsProps {
  options: ClipOptions;
  metricOptions: MetricOption[];
  hasMapTypes: boolean;
  onChange: (changes: Partial<ClipOptions>) => void;
}

export function ClipControls({ options, metricOptions, hasMapTypes, onChange }: ClipControlsProps) {
  const { metrics } = options;
  const toggleMetric = (metric: ClipMetric) =>
    onChange({
      metrics: metrics.includes(metric) ? metrics.filter((item) => item !== metric) : [...metrics, metric],
    });
  return (
    <Column gap={spacing.xs}>
      <Row gap={spacing.sm}>
        {hasMapTypes && (
          <Column flex={1}>
            <SegmentedControl
              options={MAP_TYPES}
              value={options.mapType}
              onChange={(mapType) => onChange({ mapType })}
            />
          </Column>
        )}
        <Column flex={1}>
          <SegmentedControl
            options={FORMATS}
            value={options.format}
            onChange={(format) => onChange({ format })}
          />
        </Column>
      </Row>
      <ChipRow>
        {metricOptions.map(({ metric, label }) => (
          <Chip
            key={metric}
            label={label}
            isSelected={metrics.includes(metric)}
            onPress={() => toggleMetric(metric)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
