import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatDistance,
  getRangeLength,
  LIMITS,
  MIN_SEGMENT_DISTANCE_M,
  type ProcessedTrack,
} from '@outdo/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CardHeading } from '../../components/activities';
import { createEndMarkers, RouteMap } from '../../components/map';
import {
  Button,
  Card,
  CardsSkeleton,
  EmptyState,
  FormError,
  FormField,
  Header,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/ui';
import { useActivity, useActivityTrack } from '../../hooks/useActivities';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCreateSegment } from '../../hooks/useSegments';
import type { Activity } from '../../models/activity.model';
import type { ScreenProps } from '../../routes';
import { colors, radii, spacing } from '../../theme';
import { createTextField } from '../../utils/formSchemas';
import { TrimControl } from './components/TrimControl';
import { useSegmentTrim } from './components/useSegmentTrim';

const header = <Header title="New route" isModal />;
const skeleton = <CardsSkeleton heights={[200, 180, 52]} />;
const schema = z.object({ name: createTextField(LIMITS.titleLength).min(1, 'Give the route a name.') });

export function SegmentFormScreen({ route, navigation }: ScreenProps<'SegmentForm'>) {
  const activity = useActivity(route.params.activityId);
  const track = useActivityTrack(route.params.activityId);

  if (activity.data && track.data && track.data.metrics.distanceM > MIN_SEGMENT_DISTANCE_M) {
    const openSegment = (segmentId: string) => navigation.replace('SegmentDetail', { segmentId });
    return <SegmentForm activity={activity.data} track={track.data} onCreated={openSegment} />;
  }
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryView<unknown> query={activity.data ? track : activity} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon="cut-outline"
              title="Too short for a route"
              message={`A route needs more than ${MIN_SEGMENT_DISTANCE_M} m.`}
              action={{ label: 'Pick another', onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

interface SegmentFormProps {
  activity: Activity;
  track: ProcessedTrack;
  onCreated: (segmentId: string) => void;
}

function SegmentForm({ activity, track, onCreated }: SegmentFormProps) {
  const trim = useSegmentTrim(track, activity.hiddenZones);
  const creation = useCreateSegment();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || trim.isChanged);

  const submitForm = handleSubmit(async ({ name }) => {
    if (!(await trim.confirmRange(trim.range))) return;
    creation.mutate(
      { activityId: activity.id, name, ...trim.range },
      {
        onSuccess: (segment) => {
          allowLeaving();
          onCreated(segment.id);
        },
      },
    );
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={trim.problem ?? 'Create route'}
          flex={1}
          isDisabled={trim.problem !== null}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent gap={spacing.md}>
        <FormError error={creation.error} onRetry={submitForm} />
        <Notice
          icon="earth"
          color={colors.warning}
          message={`Routes are public. Every athlete can see this stretch, even if your ${activity.sport} is private, but not who created it.`}
        />
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Riverside mile"
          returnKeyType="done"
        />
        <RouteMap
          routes={[trim.selection]}
          mutedRoutes={trim.lines}
          markers={createEndMarkers([trim.selection])}
          style={{ height: 220, borderRadius: radii.card }}
        />
        <Card gap={spacing.xs}>
          <CardHeading
            title="Trim"
            detail={`${formatDistance(getRangeLength(trim.range))} selected`}
            isDetailActive
          />
          <TrimControl trim={trim} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
