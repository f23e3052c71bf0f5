import { WEEKDAYS } from '@outdo/domain';
import { Card, Row, Text } from '../../../components/ui';
import type { Venue } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { toDateTime } from '../../../utils/dates';
import { formatOpeningPeriod, getWeekdayName, hasDeviceOffset } from '../../../utils/venueTimes';

export function OpeningHoursCard({ venue }: { venue: Venue }) {
  const currentWeekday = toDateTime(new Date(), venue.timeZone).weekday;
  return (
    <Card gap={10}>
      {WEEKDAYS.map((weekday) => {
        const periods = venue.hours.filter((period) => period.weekday === weekday);
        const textProps =
          weekday === currentWeekday ? ({ variant: 'bodyStrong' } as const) : { color: colors.textSecondary };
        return (
          <Row key={weekday} gap={spacing.md} justify="space-between" align="flex-start">
            <Text {...textProps}>{getWeekdayName(weekday)}</Text>
            <Text {...textProps} align="right" style={{ fontVariant: ['tabular-nums'] }}>
              {periods.map(formatOpeningPeriod).join('\n') || 'Closed'}
            </Text>
          </Row>
        );
      })}
      {!hasDeviceOffset(venue.timeZone) && <Text variant="secondary">Times are local to the venue.</Text>}
    </Card>
  );
}
