import {
  addCalendarDays,
  type ChallengeType,
  countChallengeDays,
  formatChallengeValue,
  formatDuration,
  getFirstName,
} from '@outdo/domain';
import { useState } from 'react';
import { formatCalendarDate, formatGap } from '../../../components/challenges/challengeText';
import { type ChartSeries, LineChart } from '../../../components/charts';
import { Card, Icon, Row, Text } from '../../../components/ui';
import type { Challenge, ChallengeProgress } from '../../../models/challenge.model';
import { colors, spacing } from '../../../theme';

const WEEK_DAY_COUNT = 7;
const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** The viewer's value day by day, against the best other participant and an even pace to the goal. */
export function ProgressChart({
  challenge,
  progress,
}: {
  challenge: Challenge;
  progress: ChallengeProgress;
}) {
  const [scrubbedX, setScrubbedX] = useState<number | null>(null);
  const { type, goal, startDate } = challenge;
  const { rival } = progress;
  if (progress.value === null && !rival?.value) return null;

  // On the x axis, 0 is the start of the challenge and n is the end of its nth day.
  const dayCount = countChallengeDays(challenge);
  const isOneWeek = dayCount <= WEEK_DAY_COUNT;
  const formatDay = (x: number, format?: string) =>
    formatCalendarDate(addCalendarDays(startDate, x - 1), format);
  const xTicks = isOneWeek
    ? Array.from({ length: dayCount }, (_, index) => index + 1)
    : TICK_FRACTIONS.map((fraction) => 1 + Math.round(fraction * (dayCount - 1)));
  const rivalName = rival?.user ? getFirstName(rival.user.displayName) : 'a hidden athlete';

  const series: ChartSeries[] = [
    {
      points:
        goal === null
          ? []
          : [
              { x: 0, y: 0 },
              { x: dayCount, y: toAxisValue(type, goal) },
            ],
      color: colors.textSecondary,
      isDashed: true,
    },
    { points: toPoints(type, rival?.dailyValues ?? []), color: colors.opponent, hasEndDot: true },
    {
      points: toPoints(type, progress.dailyValues),
      color: colors.accent,
      hasEndDot: true,
      hasArea: type !== 'bestTime',
    },
  ];
  const describeDay = (x: number) => {
    const dayNumber = Math.min(Math.max(1, Math.round(x)), progress.dailyValues.length);
    const value = progress.dailyValues[dayNumber - 1];
    return `${formatDay(dayNumber)}: ${value ? formatChallengeValue(type, value) : 'nothing yet'}`;
  };
  const comparison = describeComparison(challenge, progress, rivalName);

  return (
    <Card gap={spacing.md}>
      <Row justify="space-between" isWrapping style={{ columnGap: spacing.md }}>
        <Text variant="bodyStrong">{scrubbedX === null ? comparison : describeDay(scrubbedX)}</Text>
        <Row gap={spacing.sm} style={{ flexShrink: 1 }}>
          <LegendItem label="You" color={colors.accent} />
          {rival?.user && <LegendItem label={rivalName} color={colors.opponent} isShrinkable />}
          {goal !== null && <LegendItem label="Goal" color={colors.textSecondary} />}
        </Row>
      </Row>
      <LineChart
        label={`Progress day by day. ${comparison}`}
        series={series}
        height={150}
        xDomain={[0, dayCount]}
        xTicks={xTicks}
        isYInverted={type === 'bestTime'}
        formatX={(x) => formatDay(x, isOneWeek ? 'ccccc' : undefined)}
        formatY={(y) => formatAxisValue(type, y)}
        onScrub={setScrubbedX}
      />
    </Card>
  );
}

function LegendItem({
  label,
  color,
  isShrinkable,
}: {
  label: string;
  color: string;
  isShrinkable?: boolean;
}) {
  return (
    <Row gap={3} style={{ flexShrink: isShrinkable ? 1 : 0 }}>
      <Icon name="ellipse" size={7} color={color} />
      <Text variant="secondary" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

function toAxisValue(type: ChallengeType, value: number): number {
  return type === 'distanceTotal' ? value / 1000 : value;
}

function formatAxisValue(type: ChallengeType, y: number): string {
  if (type === 'distanceTotal') return String(y);
  if (!Number.isInteger(y)) return '';
  return type === 'bestTime' ? formatDuration(y) : String(y);
}

/** A total starts from zero; a best time starts on the day of the first effort. */
function toPoints(type: ChallengeType, dailyValues: (number | null)[]) {
  if (dailyValues.length === 0) return [];
  return [null, ...dailyValues].flatMap((value, x) =>
    value === null && type === 'bestTime' ? [] : [{ x, y: toAxisValue(type, value ?? 0) }],
  );
}

function describeComparison(
  { type, hasEnded }: Challenge,
  { value, rival }: ChallengeProgress,
  rivalName: string,
): string {
  const rivalValue = rival?.value ?? null;
  if (!rival || (type === 'bestTime' && rivalValue === null)) return 'Day by day';
  if (type === 'bestTime' && value === null) return `The time to beat is ${formatDuration(rivalValue ?? 0)}`;
  const lead = ((value ?? 0) - (rivalValue ?? 0)) * (type === 'bestTime' ? -1 : 1);
  if (lead === 0) return `Level with ${rivalName}`;
  const gap = formatGap(type, Math.abs(lead));
  if (lead < 0) return `${gap} behind ${rivalName}`;
  return hasEnded ? `Ahead by ${gap}` : `You lead by ${gap}`;
}
