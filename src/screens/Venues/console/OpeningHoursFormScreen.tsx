import { type OpeningPeriod, VENUE_LIMITS, WEEKDAYS } from '@outdo/domain';
import { useState } from 'react';
import { Button, Column, IconButton, ListCard, Row, Text, ToggleRow } from '../../../components/ui';
import type { Venue } from '../../../models/venue.model';
import type { ScreenProps } from '../../../routes';
import { colors, spacing } from '../../../theme';
import { getWeekdayName } from '../../../utils/venueTimes';
import { VenueLoader } from '../components/VenueLoader';
import { ConsoleForm } from './ConsoleForm';
import { TimeOfDayPicker } from './TimeOfDayPicker';
import { useSaveVenue } from './useSaveVenue';

const MONDAY = 1;
const MAX_DAILY_PERIOD_COUNT = VENUE_LIMITS.openingPeriodCount / WEEKDAYS.length;
const FIRST_PERIOD = { opensAt: '08:00', closesAt: '22:00' };
const LATER_PERIOD = { opensAt: '16:00', closesAt: '22:00' };

export function OpeningHoursFormScreen({ route }: ScreenProps<'OpeningHoursForm'>) {
  return (
    <VenueLoader venueId={route.params.venueId} skeletonHeights={[44, 480]}>
      {(venue) => <OpeningHoursForm venue={venue} />}
    </VenueLoader>
  );
}

function OpeningHoursForm({ venue }: { venue: Venue }) {
  const [editedHours, setEditedHours] = useState<OpeningPeriod[]>();
  const { request, saveChanges } = useSaveVenue(venue.id, editedHours !== undefined);
  const hours = editedHours ?? venue.hours;
  const listPeriods = (weekday: number) => hours.filter((period) => period.weekday === weekday);
  const copyMonday = () =>
    setEditedHours(
      WEEKDAYS.flatMap((weekday) => listPeriods(MONDAY).map((period) => ({ ...period, weekday }))),
    );
  return (
    <ConsoleForm
      title="Opening hours"
      submitLabel="Save"
      request={request}
      onSubmit={() => saveChanges({ hours })}
    >
      <Button
        label="Copy Monday to every day"
        icon="copy-outline"
        variant="secondary"
        isSmall
        onPress={copyMonday}
      />
      <ListCard>
        {WEEKDAYS.map((weekday) => (
          <DayHours
            key={weekday}
            weekday={weekday}
            periods={listPeriods(weekday)}
            onChange={(periods) =>
              setEditedHours([...hours.filter((period) => period.weekday !== weekday), ...periods])
            }
          />
        ))}
      </ListCard>
    </ConsoleForm>
  );
}

interface DayHoursProps {
  weekday: number;
  periods: OpeningPeriod[];
  onChange: (periods: OpeningPeriod[]) => void;
}

function DayHours({ weekday, periods, onChange }: DayHoursProps) {
  const dayName = getWeekdayName(weekday);
  const updatePeriod = (period: OpeningPeriod, changes: Partial<OpeningPeriod>) =>
    onChange(periods.map((other) => (other === period ? { ...other, ...changes } : other)));
  return (
    <Column>
      <ToggleRow
        title={dayName}
        subtitle={describeDay(periods)}
        value={periods.length > 0}
        onChange={(isOpen) => onChange(isOpen ? [{ weekday, ...FIRST_PERIOD }] : [])}
      />
      {periods.map((period, index) => {
        const label = index === 0 ? dayName : `${dayName} period ${index + 1}`;
        return (
          <Row key={index} style={{ paddingBottom: spacing.md, marginRight: -spacing.sm }}>
            <Row gap={spacing.xs} flex={1} isWrapping>
              <TimeOfDayPicker
                label={`${label} opens`}
                value={period.opensAt}
                onChange={(opensAt) => updatePeriod(period, { opensAt })}
              />
              <Text color={colors.textSecondary}>–</Text>
              <TimeOfDayPicker
                label={`${label} closes`}
                value={period.closesAt}
                onChange={(closesAt) => updatePeriod(period, { closesAt })}
              />
            </Row>
            {index === 0 ? (
              <IconButton
                icon="add"
                label={`Add more hours on ${dayName}`}
                variant="plain"
                disabled={periods.length >= MAX_DAILY_PERIOD_COUNT}
                onPress={() => onChange([...periods, { weekday, ...LATER_PERIOD }])}
              />
            ) : (
              <IconButton
                icon="remove"
                label={`Remove ${label}`}
                variant="plain"
                onPress={() => onChange(periods.filter((other) => other !== period))}
              />
            )}
          </Row>
        );
      })}
    </Column>
  );
}

function describeDay(periods: OpeningPeriod[]): string | undefined {
  if (periods.length === 0) return 'Closed';
  if (periods.some(({ opensAt, closesAt }) => closesAt === opensAt)) return 'Open 24 hours';
  return periods.some(({ opensAt, closesAt }) => closesAt < opensAt) ? 'Closes the next day' : undefined;
}
