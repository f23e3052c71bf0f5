import { ActivityMetrics } from '../../components/activities';
import { createEndMarkers, RouteDrawing } from '../../components/map';
import { SYNC_PILLS } from '../../components/recording/syncStatus';
import {
  Button,
  Card,
  Celebration,
  Column,
  Header,
  ListCard,
  ListRow,
  Pill,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useQueuedActivity } from '../../hooks/useUploadQueue';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { SyncedResults } from './components/SyncedResults';
import { SyncNotice } from './components/SyncNotice';

export function RecordingSavedScreen({ navigation, route }: ScreenProps<'RecordingSaved'>) {
  const { activityId } = route.params;
  const activity = useQueuedActivity(activityId);
  if (!activity) return <Screen header={<Header isModal />} />;
  const { sport, syncState } = activity;
  const isSynced = syncState === 'synced';
  const canPost = isSynced && activity.visibility !== 'private';

  return (
    <Screen
      coverSport={sport}
      coverHeight={280}
      header={<Header isModal />}
      footer={
        <>
          <Button
            label="Done"
            variant={canPost ? 'secondary' : 'primary'}
            flex={1}
            onPress={() => navigation.goBack()}
          />
          {canPost && (
            <Button
              label="Post to feed"
              icon="paper-plane-outline"
              flex={1.5}
              onPress={() => navigation.navigate('PostComposer', { activityId })}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <Column gap={spacing.xs}>
          <Row role="status">
            <Pill {...SYNC_PILLS[syncState]} variant="dark" />
          </Row>
          <Text variant="slogan" role="heading" maxFontSizeMultiplier={1.1}>
            {sport === 'run' ? 'Run saved' : 'Ride saved'}
          </Text>
          <Text variant="bodyStrong">{`${activity.title} · ${formatDayAndTime(new Date(activity.startTimeMs))}`}</Text>
        </Column>
        <Card padding={0}>
          <RouteDrawing
            routes={activity.routes}
            markers={createEndMarkers(activity.routes)}
            style={{ height: 140 }}
          />
          <Column style={{ padding: spacing.lg }}>
            <ActivityMetrics sport={sport} metrics={activity.metrics} isCompact />
          </Column>
        </Card>
        {isSynced ? <SyncedResults activityId={activityId} /> : <SyncNotice activity={activity} />}
        <ListCard>
          <ListRow
            icon="analytics-outline"
            title={`View ${sport}`}
            subtitle="Map, splits and charts"
            onPress={() =>
              navigation.replace(isSynced ? 'ActivityDetail' : 'PendingActivity', { activityId })
            }
          />
          {isSynced && (
            <ListRow
              icon="cube-outline"
              title="Create 3D clip"
              subtitle="A flyover of your route to share"
              onPress={() => navigation.navigate('ClipCreator', { activityId })}
            />
          )}
        </ListCard>
      </ScrollContent>
      <Celebration />
    </Screen>
  );
}
