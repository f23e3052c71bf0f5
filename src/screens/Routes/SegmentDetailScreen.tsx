import { formatCount, formatDuration } from '@outdo/domain';
import { useState } from 'react';
import { AthleteActionsSheet } from '../../components/athletes';
import { Leaderboard } from '../../components/leaderboard';
import {
  CardsSkeleton,
  Column,
  EmptyState,
  getVisibleData,
  Header,
  IconButton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { useConfirmation, useToast } from '../../hooks/useAppContext';
import { useDeleteSegment, useSegment, useSegmentLeaderboard } from '../../hooks/useSegments';
import type { UserSummary } from '../../models/user.model';
import type { ScreenProps } from '../../routes';
import type { SegmentLeaderboardScope } from '../../services/segments.service';
import { spacing } from '../../theme';
import { formatSportSpeed } from '../../utils/activityFormat';
import { SegmentOverview } from './components/SegmentOverview';

const SCOPE_OPTIONS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'following', label: 'Following' },
] as const;

export function SegmentDetailScreen({ route, navigation }: ScreenProps<'SegmentDetail'>) {
  const { segmentId } = route.params;
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [scope, setScope] = useState<SegmentLeaderboardScope>('everyone');
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const segmentQuery = useSegment(segmentId);
  const leaderboard = useSegmentLeaderboard(segmentId, scope);
  const deletion = useDeleteSegment();
  const segment = getVisibleData(segmentQuery);

  if (!segment) {
    return (
      <Screen header={<Header title="Route" />}>
        <ScrollContent>
          <QueryView query={segmentQuery} skeleton={<CardsSkeleton heights={[190, 40, 52, 60, 180]} />}>
            {() => null}
          </QueryView>
        </ScrollContent>
      </Screen>
    );
  }

  const { sport } = segment;
  const athleteCount = leaderboard.data?.firstPage.entryCount ?? segment.athleteCount;

  const deleteSegment = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this route?',
      message: "Its leaderboard and everyone's times on it go too. No activity is deleted.",
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(segmentId, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ message: 'Route removed' });
      },
    });
  };

  return (
    <Screen
      header={
        <Header title="Route">
          {segment.createdBy && (
            <IconButton
              icon="trash-outline"
              label="Remove route"
              disabled={deletion.isPending}
              onPress={deleteSegment}
            />
          )}
        </Header>
      }
    >
      <Leaderboard
        query={leaderboard}
        hasPodium={scope === 'everyone' && athleteCount > 0}
        formatValue={(elapsedS) => ({ value: formatDuration(elapsedS) })}
        describeEntry={({ value, sourceCount }) =>
          `${formatSportSpeed(sport, value ? segment.distanceM / value : 0)} · ${formatCount(sourceCount, 'effort')}`
        }
        describeGap={({ gap }, rivalName) => `${formatDuration(gap)} behind ${rivalName}`}
        leaderText="You hold the record"
        onSelectUser={setSelectedUser}
        header={
          <Column gap={spacing.md} style={{ paddingBottom: spacing.md }}>
            <SegmentOverview segment={segment} />
            <Row justify="space-between" gap={spacing.sm} style={{ paddingTop: spacing.xs }}>
              <Text variant="section" role="heading">
                Leaderboard
              </Text>
              <Text variant="secondary">{formatCount(athleteCount, 'athlete')}</Text>
            </Row>
            {athleteCount > 0 && (
              <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
            )}
          </Column>
        }
        empty={
          <EmptyState
            isCompact
            icon="trophy-outline"
            title={athleteCount === 0 ? 'No times yet' : 'Nobody you follow yet'}
            message={`Only public ${sport}s count here. Record one along the whole route.`}
            action={{ label: `Record a ${sport}`, onPress: () => navigation.navigate('Record', { sport }) }}
          />
        }
      />
      <AthleteActionsSheet user={selectedUser} sport={sport} onClose={() => setSelectedUser(null)} />
    </Screen>
  );
}
