import { zodResolver } from '@hookform/resolvers/zod';
import { isTooFast, LIMITS, processTrack, VISIBILITIES } from '@outdo/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ActivityMetrics } from '../../components/activities';
import { createEndMarkers, RouteMap } from '../../components/map';
import { VISIBILITY_OPTIONS } from '../../components/profile/VisibilityPicker';
import {
  Button,
  Field,
  FormField,
  Header,
  IconButton,
  Notice,
  Screen,
  ScrollContent,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useAppContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordingState, useRecordingStore, useSaveRecording } from '../../hooks/useRecording';
import type { RootRoutes } from '../../routes';
import type { Recording } from '../../store/recording/Recording';
import { colors, radii } from '../../theme';
import { createDefaultTitle } from '../../utils/activityTitle';
import { createTextField } from '../../utils/formSchemas';

const RECORDER_ROUTE_NAMES = ['Record', 'RecordingSummary'];
const VISIBILITY_SEGMENTS = VISIBILITIES.map((value) => ({ value, label: VISIBILITY_OPTIONS[value].title }));

const summarySchema = z.object({
  title: createTextField(LIMITS.titleLength).min(1, 'Give it a title.'),
  notes: createTextField(LIMITS.longTextLength),
  visibility: z.enum(VISIBILITIES),
});

export function RecordingSummaryScreen() {
  // The form outlives the store's recording, which saving clears just before the screen closes.
  const [recording] = useState(useRecordingState().recording);
  return recording && <SummaryForm recording={recording} />;
}

function SummaryForm({ recording }: { recording: Recording }) {
  const { sport } = recording;
  const navigation = useNavigation();
  const store = useRecordingStore();
  const requestConfirmation = useConfirmation();
  const save = useSaveRecording(recording);
  const [{ metrics, routes, startDate, hasExcessiveSpeed }] = useState(() => {
    const { points, pauses } = recording.getRawTrack();
    const track = processTrack(points, pauses);
    return {
      metrics: track.metrics,
      routes: recording.getLiveMetrics().track.routes,
      startDate: new Date(points[0]?.t ?? Date.now()),
      hasExcessiveSpeed: isTooFast(track, sport),
    };
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(summarySchema),
    defaultValues: {
      title: createDefaultTitle(sport, startDate),
      notes: '',
      visibility: useCurrentUser().defaultVisibility ?? 'private',
    },
  });
  const { field: visibility } = useController({ control, name: 'visibility' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const closeRecorder = (...nextRoutes: { name: keyof RootRoutes; params: object }[]) => {
    allowLeaving();
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !RECORDER_ROUTE_NAMES.includes(name)),
        ...nextRoutes,
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };

  const submit = handleSubmit((details) =>
    save.mutate(details, {
      onSuccess: () => closeRecorder({ name: 'RecordingSaved', params: { activityId: recording.id } }),
    }),
  );

  const discardRecording = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard this ${sport}?`,
      message: "It's only on this phone, so it can't be brought back.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.clearRecording();
    closeRecorder();
  };

  return (
    <Screen
      header={
        <Header title={`Your ${sport}`}>
          <IconButton
            icon="trash-outline"
            label={`Discard ${sport}`}
            disabled={save.isPending}
            onPress={discardRecording}
          />
        </Header>
      }
      footer={
        <>
          <Button
            label="Not done"
            variant="secondary"
            flex={1}
            isDisabled={save.isPending}
            onPress={() => navigation.goBack()}
          />
          <Button label={`Save ${sport}`} flex={1.5} isLoading={save.isPending} onPress={submit} />
        </>
      }
    >
      <ScrollContent>
        {save.isError && (
          <Notice
            icon="alert-circle"
            color={colors.error}
            message={`Your ${sport} is still here, but it didn't save. Free up some space on your phone and try again.`}
          />
        )}
        <RouteMap
          routes={routes}
          markers={createEndMarkers(routes)}
          style={{ height: 190, borderRadius: radii.card }}
        />
        <ActivityMetrics sport={sport} metrics={metrics} />
        {hasExcessiveSpeed && (
          <Notice
            icon="speedometer-outline"
            color={colors.warning}
            message={`Part of this is too fast for a ${sport}. You can save it, but it won't count in challenges or rankings.`}
          />
        )}
        <FormField control={control} name="title" label="Title" returnKeyType="done" selectTextOnFocus />
        <Field label="Who can see it">
          <SegmentedControl
            options={VISIBILITY_SEGMENTS}
            value={visibility.value}
            onChange={visibility.onChange}
          />
          <Text variant="secondary">{VISIBILITY_OPTIONS[visibility.value].subtitle}</Text>
        </Field>
        <FormField
          control={control}
          name="notes"
          label="Notes"
          placeholder="How did it go? Only you see this."
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
