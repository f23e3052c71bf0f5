import type { Sport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Card,
  CardsSkeleton,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  ScrollContent,
} from '../../../components/ui';
import { useUserStatistics } from '../../../hooks/useUserStatistics';
import { spacing } from '../../../theme';
import { BadgesPreview } from './BadgesPreview';
import { HiddenRecords } from './HiddenRecords';
import type { ProfileTabProps } from './ProfileTabProps';
import { ProgressCard } from './ProgressCard';
import { SportRecords } from './SportRecords';

export function ProgressTab({ athlete, isOwn, header }: ProfileTabProps) {
  const queryClient = useQueryClient();
  const query = useUserStatistics(athlete.id);
  const [selectedSport, setSelectedSport] = useState<Sport>();
  // The profile's sports come first, in their order.
  const sports = [
    ...new Set([...athlete.sports, ...(query.data?.sports ?? [])].map(({ sport }) => sport)),
  ].filter((sport) => query.data?.findSport(sport));
  const sport = sports.find((candidate) => candidate === selectedSport) ?? sports[0];
  const statistics = sport && query.data?.findSport(sport);

  return (
    <ScrollContent gap={0} onRefresh={() => queryClient.invalidateQueries()}>
      {/* The list tabs have no top padding, and the header must not move between tabs. */}
      <Column style={{ marginTop: -spacing.xs }}>{header}</Column>
      <Column gap={spacing.xl}>
        <QueryView query={query} skeleton={<CardsSkeleton heights={[250]} />} isCompact>
          {() =>
            statistics ? (
              <ProgressCard statistics={statistics} sports={sports} onSelectSport={setSelectedSport} />
            ) : (
              athlete.canViewRecords && <EmptyProgress isOwn={isOwn} firstName={athlete.firstName} />
            )
          }
        </QueryView>
        {athlete.canViewRecords ? <BadgesPreview athlete={athlete} /> : <HiddenRecords athlete={athlete} />}
        <ProfileLinks userId={athlete.id} isOwn={isOwn} firstName={athlete.firstName} />
        {statistics && <SportRecords userId={athlete.id} statistics={statistics} />}
      </Column>
    </ScrollContent>
  );
}

function EmptyProgress({ isOwn, firstName }: { isOwn: boolean; firstName: string }) {
  const navigation = useNavigation();
  return (
    <Card padding={0}>
      <EmptyState
        isCompact
        icon="stats-chart"
        title={isOwn ? 'Your progress starts here' : 'Nothing to chart yet'}
        message={
          isOwn
            ? 'Each run, ride and match adds to your weeks.'
            : `${firstName} hasn't shared an activity or a result.`
        }
        action={
          isOwn ? { label: 'Record an activity', onPress: () => navigation.navigate('Record') } : undefined
        }
      />
    </Card>
  );
}

function ProfileLinks({ userId, isOwn, firstName }: { userId: string; isOwn: boolean; firstName: string }) {
  const navigation = useNavigation();
  if (!isOwn) {
    return (
      <ListCard>
        <ListRow
          icon="swap-horizontal"
          title="Head to head"
          subtitle={`Your record against ${firstName}`}
          onPress={() => navigation.navigate('HeadToHead', { userId })}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title="My bookings"
        onPress={() => navigation.navigate('BookingList')}
      />
      <ListRow
        icon="flash-outline"
        title="Playing profile"
        subtitle="Levels and free times"
        onPress={() => navigation.navigate('PlayingProfile')}
      />
    </ListCard>
  );
}
