import { formatCount, formatDistance, formatDuration } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { RouteThumbnail } from '../../../components/activities';
import { Card, Column, Pill, Row, SportIcon, Text } from '../../../components/ui';
import type { NearbySegment } from '../../../models/segment.model';
import { colors, spacing } from '../../../theme';
import { decodeRoutes } from '../../../utils/polyline';

const NO_BREAK_SPACE = '\u00A0';

export function SegmentCard({ segment }: { segment: NearbySegment }) {
  const navigation = useNavigation();
  const { sport, polyline, elevGainM, recordElapsedS, viewerBestElapsedS } = segment;
  const routes = useMemo(() => decodeRoutes(polyline), [polyline]);
  const facts = [
    formatDistance(segment.distanceM),
    elevGainM !== null && (elevGainM > 0 ? `${Math.round(elevGainM)} m climb` : 'Flat'),
    formatCount(segment.athleteCount, 'athlete').replace(' ', NO_BREAK_SPACE),
  ];
  return (
    <Card
      padding={spacing.md}
      onPress={() => navigation.navigate('SegmentDetail', { segmentId: segment.id })}
    >
      <Row gap={spacing.md}>
        <RouteThumbnail sport={sport} routes={routes} />
        <Column flex={1} gap={spacing.xs}>
          <Row gap={spacing.xs}>
            <SportIcon sport={sport} size={17} />
            <Text variant="cardTitleSmall" numberOfLines={1}>
              {segment.name}
            </Text>
          </Row>
          <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
          <Row gap={spacing.xs} isWrapping>
            {recordElapsedS !== null && (
              <Pill icon="trophy" label={formatDuration(recordElapsedS)} color={colors.gold} />
            )}
            {viewerBestElapsedS !== null && (
              <Pill label={`You ${formatDuration(viewerBestElapsedS)}`} color={colors.accent} />
            )}
            <Pill
              icon="navigate"
              label={formatDistance(segment.distanceToStartM)}
              color={colors.textSecondary}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
