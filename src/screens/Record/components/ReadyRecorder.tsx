import { ACTIVITY_SPORTS, type ActivitySport, isActivitySport, SPORT_CATALOGUE } from '@outdo/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { PendingActivityList } from '../../../components/recording/PendingActivityList';
import { Button, Column, Notice, SegmentedControl, Text } from '../../../components/ui';
import type { LocationFix } from '../../../gateways/recording.gateways';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useGateways } from '../../../hooks/useAppContext';
import { useLocationSetting } from '../../../hooks/useLocationSetting';
import { useRecordingStore } from '../../../hooks/useRecording';
import { getGpsQuality } from '../../../store/recording/liveMetrics';
import { colors, spacing } from '../../../theme';
import { RecorderLayout } from './RecorderLayout';

const SPORT_OPTIONS = ACTIVITY_SPORTS.map((value) => ({ value, label: SPORT_CATALOGUE[value].label }));

/** The recorder before the start: the sport, and the signal at the athlete's position. */
export function ReadyRecorder({ initialSport }: { initialSport?: ActivitySport }) {
  const { location } = useGateways();
  const store = useRecordingStore();
  const { refreshSetting } = useLocationSetting();
  const ownSport = useCurrentUser()
    .sports.map(({ sport }) => sport)
    .find(isActivitySport);
  const [sport, setSport] = useState(initialSport ?? ownSport ?? 'run');
  const [fix, setFix] = useState<LocationFix | null>(null);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? location.watchPosition(setFix) : undefined), [location, isFocused]);
  // A failure usually means that the permission changed, which the gate then explains.
  const start = useMutation({ mutationFn: () => store.startRecording(sport), onError: refreshSetting });
  const gpsQuality = getGpsQuality(fix, location.getCurrentTimeMs());

  return (
    <RecorderLayout
      closeLabel="Close"
      gpsQuality={gpsQuality}
      position={fix}
      controls={
        <Button
          label={`Start ${sport}`}
          icon="play"
          flex={1}
          isLoading={start.isPending}
          onPress={() => start.mutate()}
        />
      }
    >
      <Column gap={spacing.xs} style={{ paddingTop: spacing.xs }}>
        <Text variant="title" role="heading">{`Ready to ${sport}`}</Text>
        <Text color={colors.textSecondary}>
          {gpsQuality === 'good' || gpsQuality === 'weak'
            ? 'Lock your phone and go. It keeps recording, and pauses by itself when you stop.'
            : 'GPS is best outdoors. You can start now: it counts from the first good signal.'}
        </Text>
      </Column>
      <SegmentedControl options={SPORT_OPTIONS} value={sport} onChange={setSport} />
      {start.isError && (
        <Notice icon="alert-circle" color={colors.error} message="Recording didn't start. Try again." />
      )}
      <PendingActivityList />
    </RecorderLayout>
  );
}
