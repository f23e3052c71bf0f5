import { formatCount } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  CardsSkeleton,
  Column,
  EmptyState,
  Gutter,
  PagedList,
  Row,
  Text,
} from '../../../components/ui';
import { useSchedule } from '../../../hooks/useVenueConsole';
import type { Venue } from '../../../models/venue.model';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { parseLocalDate, toLocalDate } from '../../../utils/venueTimes';
import { DayStrip } from '../components/DayStrip';
import { ScheduledSlotCard } from './ScheduledSlotCard';

const PAST_DAY_COUNT = 7;

export function ScheduleTab({ venue }: { venue: Venue }) {
  const navigation = useNavigation();
  const { timeZone } = venue;
  const [date, setDate] = useState(() => toLocalDate(new Date(), timeZone));
  const schedule = useSchedule(venue.id, date);
  const slots = schedule.data?.items ?? [];
  const bookingCount = slots.reduce((sum, { bookedCount }) => sum + bookedCount, 0);
  const openSlotForm = () =>
    navigation.navigate('SlotForm', {
      venueId: venue.id,
      date,
      courtNames: [...new Set(slots.map(({ courtName }) => courtName))],
    });
  return (
    <>
      <Gutter style={{ paddingBottom: spacing.md }}>
        <DayStrip venue={venue} value={date} onChange={setDate} pastDayCount={PAST_DAY_COUNT} />
      </Gutter>
      <PagedList
        query={schedule}
        gap={spacing.sm}
        getKey={(slot) => slot.id}
        renderItem={(slot) => <ScheduledSlotCard key={slot.id} slot={slot} timeZone={timeZone} />}
        header={
          <Row gap={spacing.md} style={{ paddingBottom: spacing.md }}>
            <Column flex={1}>
              <Text variant="section" role="heading">
                {formatDay(parseLocalDate(date, timeZone).toJSDate(), timeZone)}
              </Text>
              {schedule.data && (
                <Text variant="secondary">
                  {formatCount(slots.length, 'slot')} · {formatCount(bookingCount, 'booking')}
                </Text>
              )}
            </Column>
            <Button label="Add slots" icon="add" isSmall onPress={openSlotForm} />
          </Row>
        }
        skeleton={<CardsSkeleton heights={[68, 126, 68, 68]} />}
        empty={
          <EmptyState
            icon="calendar-clear-outline"
            title="No slots on this day"
            message="Add one, or a weekly pattern, and athletes can book straight away."
          />
        }
      />
    </>
  );
}
