import { zodResolver } from '@hookform/resolvers/zod';
import { formatCount, VENUE_LIMITS } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { Notice, SegmentedControl } from '../../../components/ui';
import { useToast } from '../../../hooks/useAppContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCreatePattern, useCreateSlot, usePreviewPattern } from '../../../hooks/useVenueConsole';
import type { Venue } from '../../../models/venue.model';
import type { ScreenProps } from '../../../routes';
import { hasDeviceOffset, parseLocalDate } from '../../../utils/venueTimes';
import { VenueLoader } from '../components/VenueLoader';
import { ConsoleForm } from './ConsoleForm';
import { PatternPreviewSheet } from './PatternPreviewSheet';
import { CourtField, StepperField, TimeFields, WeeklyFields } from './SlotFields';
import { slotFormSchema, type SlotFormValues, toNewSlot } from './slotForm';

const MODES = [
  { value: 'single', label: 'One slot' },
  { value: 'weekly', label: 'Weekly pattern' },
] as const;

export function SlotFormScreen({ route }: ScreenProps<'SlotForm'>) {
  const { venueId, date, courtNames } = route.params;
  return (
    <VenueLoader venueId={venueId} skeletonHeights={[44, 72, 66, 84, 84]}>
      {(venue) => <SlotForm venue={venue} date={date} courtNames={courtNames} />}
    </VenueLoader>
  );
}

function SlotForm({ venue, date, courtNames }: { venue: Venue; date: string; courtNames: string[] }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm<SlotFormValues>({
    resolver: zodResolver(slotFormSchema),
    defaultValues: {
      mode: 'single',
      courtName: courtNames[0] ?? '',
      startDate: date,
      startTime: '18:00',
      durationMin: 60,
      capacity: 1,
      weekdays: [parseLocalDate(date).weekday],
      dailySlotCount: 3,
      weekCount: 4,
    },
  });
  const { field: modeField } = useController({ control, name: 'mode' });
  const markSaved = useDiscardGuard(formState.isDirty);
  const singleCreation = useCreateSlot(venue.id);
  const preview = usePreviewPattern(venue.id);
  const patternCreation = useCreatePattern(venue.id);
  const isWeekly = modeField.value === 'weekly';

  const closeForm = ({ createdCount }: { createdCount: number }) => {
    showToast({ message: `${formatCount(createdCount, 'slot')} created.`, tone: 'success' });
    preview.reset();
    markSaved();
    navigation.goBack();
  };
  const submitForm = handleSubmit(({ mode, ...pattern }) =>
    mode === 'weekly'
      ? preview.mutate(pattern)
      : singleCreation.mutate(toNewSlot({ mode, ...pattern }, venue.timeZone), {
          onSuccess: () => closeForm({ createdCount: 1 }),
        }),
  );

  return (
    <ConsoleForm
      title="Add slots"
      submitLabel={isWeekly ? 'Preview slots' : 'Create slot'}
      request={isWeekly ? preview : singleCreation}
      onSubmit={submitForm}
    >
      <SegmentedControl options={MODES} value={modeField.value} onChange={modeField.onChange} />
      {!hasDeviceOffset(venue.timeZone) && <Notice message="Enter times as they are at the venue." />}
      <CourtField control={control} courtNames={courtNames} />
      <TimeFields control={control} isWeekly={isWeekly} />
      {isWeekly && <WeeklyFields control={control} />}
      <StepperField
        control={control}
        name="capacity"
        label="Bookings per slot"
        max={VENUE_LIMITS.slotCapacity}
        hint="1 rents out the whole court. Raise it when each athlete books their own spot."
      />
      {preview.isSuccess && (
        <PatternPreviewSheet
          slots={preview.data}
          timeZone={venue.timeZone}
          request={patternCreation}
          onCreate={() => patternCreation.mutate(preview.variables, { onSuccess: closeForm })}
          onClose={preview.reset}
        />
      )}
    </ConsoleForm>
  );
}
