import { formatDuration, formatKilometres } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { createAltitudeChart } from '../../../components/activities';
import { LineChart } from '../../../components/charts';
import { createEndMarkers, RouteMap } from '../../../components/map';
import { Card, Column, Icon, ListCard, ListRow, Row, SportIcon, Stat, Text } from '../../../components/ui';
import type { Segment } from '../../../models/segment.model';
import { colors, spacing } from '../../../theme';
import { formatSportSpeed } from '../../../utils/activityFormat';
import { decodeRoutes } from '../../../utils/polyline';

/** What a segment's screen shows above its leaderboard. */
export function SegmentOverview({ segment }: { segment: Segment }) {
  const navigation = useNavigation();
  const { sport, polyline, distanceM, elevGainM, altitudesM, viewerBestElapsedS } = segment;
  const routes = useMemo(() => decodeRoutes(polyline), [polyline]);
  const altitude = createAltitudeChart(altitudesM.map((altM, index) => ({ altM, distanceM: index })));
  const gradePercent = (100 * ((altitudesM.at(-1) ?? 0) - (altitudesM[0] ?? 0))) / distanceM;

  return (
    <Column gap={spacing.md}>
      <Card padding={0}>
        <RouteMap routes={routes} markers={createEndMarkers(routes)} style={{ height: 150 }} />
        {altitude && (
          <LineChart
            label={`Elevation chart, ${altitude.rangeText}`}
            series={[{ points: altitude.points, color: colors.accent, hasArea: true }]}
            yDomain={altitude.domain}
            height={40}
          />
        )}
      </Card>
      <Row gap={spacing.sm}>
        <SportIcon sport={sport} size={26} />
        <Text variant="title" role="heading">
          {segment.name}
        </Text>
      </Row>
      <Row justify="space-between" gap={spacing.sm} isWrapping>
        <Stat label="Distance" value={formatKilometres(distanceM, 2)} unit="km" />
        {elevGainM !== null && <Stat label="Climb" value={Math.round(elevGainM)} unit="m" />}
        {altitude && <Stat label="Grade" value={Number(gradePercent.toFixed(1))} unit="%" />}
      </Row>
      <ListCard>
        {viewerBestElapsedS === null ? (
          <ListRow
            leading={<Icon name="stopwatch-outline" size={22} color={colors.accent} />}
            title="Set your first time"
            subtitle={`Record a ${sport} along the whole route. It's timed for you.`}
            onPress={() => navigation.navigate('Record', { sport })}
          />
        ) : (
          <ListRow
            leading={<Icon name="medal" size={22} color={colors.gold} />}
            title={`Your best is ${formatDuration(viewerBestElapsedS)}`}
            subtitle={`${formatSportSpeed(sport, distanceM / viewerBestElapsedS)} · See all your times`}
            onPress={() =>
              navigation.dispatch(StackActions.push('SegmentEffortList', { segmentId: segment.id }))
            }
          />
        )}
      </ListCard>
    </Column>
  );
}
