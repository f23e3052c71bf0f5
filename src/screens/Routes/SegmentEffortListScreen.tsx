import { formatDuration } from '@outdo/domain';
import { CardHeading } from '../../components/activities';
import { LineChart } from '../../components/charts';
import {
  Card,
  CardsSkeleton,
  Column,
  EmptyState,
  Header,
  PagedList,
  Pill,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useOwnEfforts, useSegment } from '../../hooks/useSegments';
import type { OwnEffort } from '../../models/segment.model';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';

/** More points would merge into a band at a phone's width. */
const MAX_CHARTED_EFFORT_COUNT = 20;
/** Keeps the axis labels of nearly equal times a whole second or more apart. */
const CHART_MARGIN_S = 2;

function describeExclusion({ exclusionReason, visibility }: OwnEffort): string | null {
  if (exclusionReason)
    return `${exclusionReason === 'tooFast' ? 'Too fast' : 'Recorded twice'}, so it doesn't count`;
  if (visibility === 'public') return null;
  return `${visibility === 'private' ? 'Private' : 'For followers'}, so it isn't ranked`;
}

export function SegmentEffortListScreen({ route, navigation }: ScreenProps<'SegmentEffortList'>) {
  const { segmentId } = route.params;
  const segment = useSegment(segmentId).data;
  const efforts = useOwnEfforts(segmentId);
  const bestS = segment?.viewerBestElapsedS ?? Infinity;

  const renderEffort = (effort: OwnEffort) => {
    const exclusionText = describeExclusion(effort);
    return (
      <Card padding={14} onPress={() => navigation.push('ActivityDetail', { activityId: effort.activityId })}>
        <Row gap={spacing.md}>
          <Column flex={1}>
            <Text variant="bodyStrong">{formatDay(effort.startedAt)}</Text>
            <Text variant="secondary" numberOfLines={1}>
              {effort.activityTitle}
            </Text>
            {exclusionText && (
              <Text variant="secondary" color={colors.warning}>
                {exclusionText}
              </Text>
            )}
          </Column>
          {effort.elapsedS === bestS && <Pill label="Best" icon="medal" color={colors.gold} />}
          {effort.elapsedS > bestS && (
            <Text variant="secondary">+{formatDuration(effort.elapsedS - bestS)}</Text>
          )}
          <Text variant="cardTitleSmall">{formatDuration(effort.elapsedS)}</Text>
        </Row>
      </Card>
    );
  };

  return (
    <Screen header={<Header title="Your times" />}>
      <PagedList
        query={efforts}
        gap={spacing.sm}
        getKey={(effort) => effort.id}
        renderItem={renderEffort}
        header={
          <Column gap={spacing.md} style={{ paddingBottom: spacing.md }}>
            {segment && (
              <Text variant="title" role="heading">
                {segment.name}
              </Text>
            )}
            <ProgressCard efforts={efforts.data?.items ?? []} />
          </Column>
        }
        skeleton={<CardsSkeleton heights={[190, 68, 68, 68]} />}
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title="No times yet"
            message="Follow the whole route while you record, and it's timed for you."
            action={{
              label: 'Start recording',
              onPress: () => navigation.navigate('Record', { sport: segment?.sport }),
            }}
          />
        }
      />
    </Screen>
  );
}

/** Draws the latest counted efforts in their order. `efforts` is newest first. */
function ProgressCard({ efforts }: { efforts: OwnEffort[] }) {
  const counted = efforts
    .filter(({ exclusionReason }) => exclusionReason === null)
    .slice(0, MAX_CHARTED_EFFORT_COUNT)
    .reverse();
  if (counted.length < 2) return null;
  const timesS = counted.map(({ elapsedS }) => elapsedS);
  return (
    <Card gap={spacing.sm}>
      <CardHeading title="Progress" detail="Higher is faster" />
      <LineChart
        label={`Chart of your last ${counted.length} times`}
        series={[
          {
            points: timesS.map((y, x) => ({ x, y })),
            color: colors.accent,
            hasEndDot: true,
          },
        ]}
        yDomain={[Math.min(...timesS) - CHART_MARGIN_S, Math.max(...timesS) + CHART_MARGIN_S]}
        isYInverted
        xTicks={[0, counted.length - 1]}
        formatX={(index) => formatDate(counted[index]?.startedAt ?? new Date())}
        formatY={formatDuration}
      />
    </Card>
  );
}
