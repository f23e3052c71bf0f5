import type { PropsWithChildren } from 'react';
import { Card, Column, CoverArt, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { Booking } from '../../../models/venue.model';
import { colors, spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { formatTimeSpan } from '../../../utils/venueTimes';
import { BookingStatePill } from '../components/BookingStatePill';
import { getMainSport } from '../components/venueSports';

interface BookingSummaryProps extends PropsWithChildren {
  booking: Booking;
  onOpenVenue?: () => void;
}

/** A booking's state, time and venue in a card, above its children. */
export function BookingSummary({ booking, onOpenVenue, children }: BookingSummaryProps) {
  const { venue } = booking;
  const isNarrow = useIsNarrowWindow();
  const timeVariant = booking.isActive && !isNarrow ? 'cardTitle' : 'cardTitleSmall';
  const venueRow = (
    <Row gap={spacing.sm}>
      <Column flex={1}>
        <Text variant="bodyStrong">{venue.name}</Text>
        <Text variant="secondary">
          {booking.courtName} · {venue.address}
        </Text>
      </Column>
      {onOpenVenue && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </Row>
  );
  return (
    <Card gap={spacing.md}>
      {booking.isActive && <CoverArt sport={getMainSport(venue)} height={130} />}
      <Row>
        <BookingStatePill state={booking.state} />
      </Row>
      <Column gap={spacing.xs}>
        <Row isWrapping style={{ columnGap: spacing.md }}>
          <Text variant={timeVariant}>{formatDay(booking.startsAt, venue.timeZone)}</Text>
          <Text variant={timeVariant}>{formatTimeSpan(booking, venue.timeZone)}</Text>
        </Row>
        {onOpenVenue ? (
          <Touchable onPress={onOpenVenue} hitSlop={spacing.xs}>
            {venueRow}
          </Touchable>
        ) : (
          venueRow
        )}
      </Column>
      {children}
    </Card>
  );
}
