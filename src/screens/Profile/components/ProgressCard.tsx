import { SPORT_CATALOGUE, type Sport } from '@outdo/domain';
import { useState } from 'react';
import { BarChart } from '../../../components/charts';
import { Card, Chip, Column, MenuSheet, Row } from '../../../components/ui';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { countMatches, type SportStatistics, type StatisticsPeriod } from '../../../models/statistics.model';
import { spacing, sportThemes } from '../../../theme';
import {
  createActivityFigures,
  createAxisLabels,
  createMatchFigures,
  formatPeriod,
  type PeriodUnit,
} from '../statisticsFormat';
import { FigureRow } from './FigureRow';

const UNIT_LABELS: Record<PeriodUnit, string> = { weeks: 'Weeks', months: 'Months' };
const SHORT_UNIT_LABELS: Record<PeriodUnit, string> = { weeks: '12W', months: '12M' };

interface ProgressCardProps {
  statistics: SportStatistics;
  /** The sports that have statistics. */
  sports: Sport[];
  onSelectSport: (sport: Sport) => void;
}

/** Charts distance for a sport with activities, and otherwise matches. A bar selects its period. */
export function ProgressCard({ statistics, sports, onSelectSport }: ProgressCardProps) {
  const [unit, setUnit] = useState<PeriodUnit>('weeks');
  const unitLabels = useIsNarrowWindow() ? SHORT_UNIT_LABELS : UNIT_LABELS;
  const periods = statistics[unit];
  const lastIndex = periods.length - 1;
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const [isSportMenuOpen, setIsSportMenuOpen] = useState(false);

  const { sport, totals } = statistics;
  const hasActivities = totals.activityCount > 0;
  const createFigures = (period: StatisticsPeriod, index: number) =>
    (hasActivities ? createActivityFigures : createMatchFigures)(
      period,
      formatPeriod(period, unit, lastIndex - index),
    );
  const bars = periods.map((period, index) => {
    const [figure] = createFigures(period, index);
    return {
      value: hasActivities ? period.distanceM : countMatches(period),
      label: `${figure.label}, ${figure.value} ${figure.unit}`,
    };
  });
  // A period that has only just begun is often empty, so the latest one with a record is preselected.
  const latestActiveIndex = bars.map(({ value }) => value > 0).lastIndexOf(true);
  const selectedIndex = pressedIndex ?? (latestActiveIndex >= 0 ? latestActiveIndex : lastIndex);
  const selectedPeriod = periods[selectedIndex];
  const selectUnit = (newUnit: PeriodUnit) => {
    setUnit(newUnit);
    setPressedIndex(null);
  };

  return (
    <Card gap={spacing.md} style={{ paddingBottom: spacing.sm }}>
      {selectedPeriod && <FigureRow figures={createFigures(selectedPeriod, selectedIndex)} />}
      <BarChart
        bars={bars}
        axisLabels={createAxisLabels(periods, unit)}
        selectedIndex={selectedIndex}
        onSelect={setPressedIndex}
        color={sportThemes[sport].color}
        height={88}
      />
      <Row justify="space-between" gap={6} style={{ marginTop: -spacing.xs }}>
        <Column style={{ flexShrink: 1 }}>
          <Chip
            label={SPORT_CATALOGUE[sport].label}
            accessibilityLabel={`Sport: ${SPORT_CATALOGUE[sport].label}`}
            sport={sport}
            hasMenu
            onPress={() => setIsSportMenuOpen(true)}
          />
        </Column>
        <Row gap={6}>
          {(['weeks', 'months'] as const).map((option) => (
            <Chip
              key={option}
              label={unitLabels[option]}
              accessibilityLabel={UNIT_LABELS[option]}
              isSelected={option === unit}
              onPress={() => selectUnit(option)}
            />
          ))}
        </Row>
      </Row>
      <MenuSheet
        title="Show progress in"
        isOpen={isSportMenuOpen}
        onClose={() => setIsSportMenuOpen(false)}
        items={sports.map((option) => ({
          label: SPORT_CATALOGUE[option].label,
          icon: option === sport ? 'checkmark-circle' : 'ellipse-outline',
          onPress: () => onSelectSport(option),
        }))}
      />
    </Card>
  );
}
