import { type ProcessedTrack, trimRouteEnds } from '@outdo/domain';
import { useMemo, useState } from 'react';
import { createRouteLayout } from '../../clipRenderer/routeLayout';
import {
  EmptyState,
  getVisibleData,
  Header,
  IconButton,
  QueryView,
  Screen,
  Sheet,
  ToggleRow,
} from '../../components/ui';
import { useActivity, useActivityTrack } from '../../hooks/useActivities';
import type { Activity } from '../../models/activity.model';
import type { ScreenProps } from '../../routes';
import { DEFAULT_CLIP_OPTIONS } from './clipOptions';
import { ClipEditor } from './components/ClipEditor';
import { ClipSkeleton } from './components/ClipSkeleton';

const TITLE = '3D clip';

export function ClipCreatorScreen({ route }: ScreenProps<'ClipCreator'>) {
  const activityQuery = useActivity(route.params.activityId);
  const trackQuery = useActivityTrack(route.params.activityId);
  const activity = getVisibleData(activityQuery);
  const track = getVisibleData(trackQuery);
  if (activity && track) return <ClipCreator activity={activity} track={track} />;
  return (
    <Screen header={<Header title={TITLE} isModal />}>
      <QueryView<unknown> query={activity ? trackQuery : activityQuery} skeleton={<ClipSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ClipCreator({ activity, track: { samples } }: { activity: Activity; track: ProcessedTrack }) {
  const [options, setOptions] = useState(DEFAULT_CLIP_OPTIONS);
  const [areEndsHidden, setAreEndsHidden] = useState(true);
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const [hiddenZones] = useState(activity.hiddenZones);
  const layout = useMemo(
    () => createRouteLayout(areEndsHidden ? trimRouteEnds(samples, hiddenZones) : samples),
    [samples, hiddenZones, areEndsHidden],
  );

  const renderHeader = (isExporting: boolean) => (
    <Header title={TITLE} isModal>
      <IconButton
        icon={areEndsHidden ? 'eye-off-outline' : 'eye-outline'}
        label="Route privacy"
        disabled={isExporting}
        onPress={() => setIsPrivacyOpen(true)}
      />
    </Header>
  );

  return (
    <>
      {layout ? (
        <ClipEditor
          // Another route needs its own imagery and export.
          key={String(areEndsHidden)}
          activity={activity}
          layout={layout}
          options={options}
          onOptionsChange={setOptions}
          renderHeader={renderHeader}
        />
      ) : (
        <Screen header={renderHeader(false)}>
          <MissingRoute onShowEnds={areEndsHidden ? () => setAreEndsHidden(false) : undefined} />
        </Screen>
      )}
      <Sheet
        title="Route privacy"
        isOpen={isPrivacyOpen}
        hasLightBackdrop
        onClose={() => setIsPrivacyOpen(false)}
      >
        <ToggleRow
          title="Hide start and finish"
          subtitle="Keeps where you set off private. Your totals stay the same."
          value={areEndsHidden}
          onChange={setAreEndsHidden}
        />
      </Sheet>
    </>
  );
}

function MissingRoute({ onShowEnds }: { onShowEnds?: () => void }) {
  return onShowEnds ? (
    <EmptyState
      icon="eye-off-outline"
      title="Route hidden"
      message="This route stays close to its start and finish, which Outdo keeps private unless you choose to show them."
      action={{ label: 'Show the whole route', onPress: onShowEnds }}
    />
  ) : (
    <EmptyState
      icon="map-outline"
      title="No route to fly over"
      message="This activity has no GPS route. Pick another run or ride."
    />
  );
}
