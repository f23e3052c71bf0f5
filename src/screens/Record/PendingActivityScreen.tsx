import { useEffect } from 'react';
import { ActivityAnalysis } from '../../components/activities';
import { SYNC_PILLS } from '../../components/recording/syncStatus';
import {
  Button,
  CardsSkeleton,
  Column,
  Header,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useConfirmation } from '../../hooks/useAppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueuedActivity, useQueuedTrack, useUploadQueue } from '../../hooks/useUploadQueue';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { SyncNotice } from './components/SyncNotice';

/** The detail of an activity that is only on this device. It gives way to the full detail once synced. */
export function PendingActivityScreen({ navigation, route }: ScreenProps<'PendingActivity'>) {
  const { activityId } = route.params;
  const uploadQueue = useUploadQueue();
  const activity = useQueuedActivity(activityId);
  const trackQuery = useQueuedTrack(activityId);
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const isSynced = activity?.syncState === 'synced';

  useEffect(() => {
    if (isSynced) navigation.replace('ActivityDetail', { activityId });
  }, [isSynced, navigation, activityId]);

  if (!activity) return <Screen header={<Header />} />;
  const isUploading = activity.syncState === 'uploading';

  const deleteActivity = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${activity.sport}?`,
      message: "It's only on this phone, so it can't be brought back.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await uploadQueue.removeActivity(activityId);
    navigation.goBack();
  };

  return (
    <Screen
      header={<Header title={`Your ${activity.sport}`} />}
      footer={
        <>
          <Button
            label="Delete"
            variant="destructive"
            flex={1}
            isDisabled={isUploading}
            onPress={deleteActivity}
          />
          <Button
            label={isOnline ? 'Sync now' : 'Connect to sync'}
            flex={1.5}
            isLoading={isUploading}
            isDisabled={!isOnline}
            onPress={() => uploadQueue.retryUpload(activityId)}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap={spacing.xs}>
          <Text variant="title" role="heading">
            {activity.title}
          </Text>
          <Row gap={spacing.sm} isWrapping>
            <Text variant="secondary">{formatDayAndTime(new Date(activity.startTimeMs))}</Text>
            <Pill {...SYNC_PILLS[activity.syncState]} />
          </Row>
        </Column>
        <SyncNotice activity={activity} />
        <QueryView query={trackQuery} skeleton={<CardsSkeleton heights={[220, 56, 160]} />}>
          {({ points, pauses, notes }) => (
            <>
              <ActivityAnalysis sport={activity.sport} points={points} pauses={pauses ?? []} />
              {notes ? <Text>{notes}</Text> : null}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
