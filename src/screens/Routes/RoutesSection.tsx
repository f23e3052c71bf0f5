import type { ActivitySport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { SportFilter } from '../../components/activities';
import { MapToggleButton } from '../../components/map';
import { CardsSkeleton, EmptyState, Gutter, PagedList, Row, SectionHeader } from '../../components/ui';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNearbyCenter } from '../../hooks/useNearbyCenter';
import { useNearbySegments } from '../../hooks/useSegments';
import { spacing } from '../../theme';
import { SegmentCard } from './components/SegmentCard';
import { SegmentMap } from './components/SegmentMap';

export function RoutesSection() {
  const navigation = useNavigation();
  const [sport, setSport] = useState<ActivitySport>();
  const [isMapShown, setIsMapShown] = useState(false);
  const { center, label: centerLabel } = useNearbyCenter();
  const segments = useNearbySegments(center, sport);
  const isNarrow = useIsNarrowWindow();
  const items = segments.data?.items ?? [];
  const createAction = { label: 'Create a route', onPress: () => navigation.navigate('SegmentSourceList') };

  return (
    <>
      <Gutter>
        <Row justify="space-between" isWrapping>
          <SportFilter sport={sport} onChange={setSport} />
          <MapToggleButton isMapShown={isMapShown} onChange={setIsMapShown} />
        </Row>
      </Gutter>
      {isMapShown && items.length > 0 ? (
        <SegmentMap segments={items} />
      ) : (
        <PagedList
          query={segments}
          gap={spacing.sm}
          getKey={(segment) => segment.id}
          renderItem={(segment) => <SegmentCard segment={segment} />}
          header={
            <View style={{ paddingVertical: spacing.md }}>
              <SectionHeader
                title={`Near ${centerLabel}`}
                action={items.length > 0 ? createAction : undefined}
              />
            </View>
          }
          skeleton={<CardsSkeleton heights={[98, 98, 98, 98]} />}
          empty={
            <EmptyState
              icon="trail-sign-outline"
              sports={sport ? [sport] : ['run', 'ride']}
              title="No routes here yet"
              message={`None starts within 10 km. Turn a stretch of your own ${sport ?? 'run or ride'} into the first, and set the time to beat.`}
              action={createAction}
              isCompact={isNarrow}
            />
          }
        />
      )}
    </>
  );
}
