import type { ChartPoint } from '@outdo/domain';
import { useMemo, useState } from 'react';
import {
  ActivityCharts,
  ActivityMetrics,
  BestEffortsCard,
  CardHeading,
  ExtraMetricsCard,
  SplitsCard,
} from '../../components/activities';
import { ActivityChallengeResults } from '../../components/challenges';
import { ReportSheet } from '../../components/posts';
import {
  Button,
  Card,
  CardsSkeleton,
  getVisibleData,
  Header,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useActivity, useActivityAnalysis } from '../../hooks/useActivities';
import { useActivityEfforts } from '../../hooks/useSegments';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { ActivityHeading } from './components/ActivityHeading';
import { ActivityMenu } from './components/ActivityMenu';
import { ActivityShareSheet } from './components/ActivityShareSheet';
import { ComparisonCard } from './components/ComparisonCard';
import { CountingNotice } from './components/CountingNotice';
import { RouteScrollView } from './components/RouteScrollView';
import { SegmentEffortsCard } from './components/SegmentEffortsCard';

export function ActivityDetailScreen({ route, navigation }: ScreenProps<'ActivityDetail'>) {
  const { activityId } = route.params;
  const { userId } = useAccount();
  const activityQuery = useActivity(activityId);
  const analysis = useActivityAnalysis(activityId);
  const efforts = useActivityEfforts(activityId);
  const [cursor, setCursor] = useState<ChartPoint | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | 'report' | null>(null);
  const activity = getVisibleData(activityQuery);
  const routes = useMemo(() => activity?.routes ?? [], [activity]);

  if (!activity) {
    return (
      <Screen header={<Header />}>
        <ScrollContent>
          <QueryView query={activityQuery} skeleton={<CardsSkeleton heights={[200, 56, 52, 110, 180]} />}>
            {() => null}
          </QueryView>
        </ScrollContent>
      </Screen>
    );
  }

  const { sport } = activity;
  const isOwn = activity.userId === userId;
  const closeSheet = () => setOpenSheet(null);
  const footer = isOwn && (
    <>
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        flex={1}
        onPress={() => setOpenSheet('share')}
      />
      <Button
        label="Create 3D clip"
        icon="cube-outline"
        flex={1.9}
        onPress={() => navigation.navigate('ClipCreator', { activityId })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <RouteScrollView
        title={activity.title}
        routes={routes}
        isTrimmed={!isOwn}
        cursor={cursor}
        headerAction={
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            variant="solid"
            onPress={() => setOpenSheet('menu')}
          />
        }
        onRefresh={() => Promise.all([activityQuery.refetch(), analysis.refetch(), efforts.refetch()])}
      >
        <ActivityHeading activity={activity} isOwn={isOwn} />
        <ActivityMetrics sport={sport} metrics={activity} />
        {isOwn && <CountingNotice activity={activity} />}
        <QueryView query={analysis} isCompact skeleton={<CardsSkeleton heights={[64, 124, 180]} />}>
          {({ comparison, chartPoints, splits, bestEfforts }) => (
            <>
              {comparison && <ComparisonCard activity={activity} comparison={comparison} />}
              <ActivityCharts
                sport={sport}
                chartPoints={chartPoints}
                cursor={cursor}
                onCursorChange={setCursor}
              />
              <SplitsCard sport={sport} splits={splits} isTrimmed={!isOwn} />
              <BestEffortsCard sport={sport} bestEfforts={bestEfforts} />
              <SegmentEffortsCard activity={activity} query={efforts} isOwn={isOwn} />
            </>
          )}
        </QueryView>
        {isOwn && <ActivityChallengeResults activityId={activityId} />}
        <ExtraMetricsCard sport={sport} metrics={activity} />
        {activity.notes ? (
          <Card gap={spacing.sm}>
            <CardHeading title="Notes" detail="Only you see this" />
            <Text>{activity.notes}</Text>
          </Card>
        ) : null}
      </RouteScrollView>
      <ActivityMenu
        activity={activity}
        isOwn={isOwn}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onReport={() => setOpenSheet('report')}
      />
      {openSheet === 'share' && <ActivityShareSheet activity={activity} onClose={closeSheet} />}
      <ReportSheet
        targetType="activity"
        targetId={activityId}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
