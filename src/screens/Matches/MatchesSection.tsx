import { useNavigation } from '@react-navigation/native';
import { Column, EmptyState, IconButton, PagedList, SectionHeader } from '../../components/ui';
import { MatchRow } from '../../components/matches';
import { useAccount } from '../../hooks/useAccount';
import { useActiveMatches, useMatchHistory, usePublicMatches } from '../../hooks/useMatches';
import { useScreenSize } from '../../hooks/useScreenSize';
import { spacing } from '../../theme';
import { ActiveMatchGroup } from './list/ActiveMatchGroup';
import { PublicMatchesBanner } from './list/PublicMatchesBanner';

export function MatchesSection() {
  const navigation = useNavigation();
  const actionRequired = useActiveMatches('actionRequired');
  const upcoming = useActiveMatches('upcoming');
  const awaitingOpponent = useActiveMatches('awaitingOpponent');
  const publicMatches = usePublicMatches({ isOwnSport: 'true', isOwnLevel: 'true' });
  const history = useMatchHistory(useAccount().userId);

  const isNarrowScreen = useScreenSize().isNarrow;
  const activeQueries = [actionRequired, upcoming, awaitingOpponent];
  const hasActiveMatches = activeQueries.some(({ data }) => data?.items.length);
  const refetchAll = () =>
    Promise.all([...activeQueries, publicMatches, history].map((query) => query.refetch()));
  // A failed list of invitations must not pass for an empty one.
  const activeError = activeQueries.find(({ data, error }) => !data && error)?.error;
  const query = activeError ? { ...history, data: undefined, error: activeError } : history;

  return (
    <PagedList
      query={{ ...query, refetch: refetchAll }}
      getKey={(match) => match.id}
      renderItem={(match) => <MatchRow match={match} />}
      header={
        <Column gap={spacing.xl} style={{ paddingVertical: spacing.xs }}>
          <PublicMatchesBanner matches={publicMatches.data?.items} hasMore={publicMatches.hasNextPage} />
          <ActiveMatchGroup title="Needs your answer" query={actionRequired} isActionRequired />
          <ActiveMatchGroup title="Upcoming" query={upcoming} excludedMatches={actionRequired.data?.items} />
          <ActiveMatchGroup title="Waiting for an answer" query={awaitingOpponent} />
          {query.data?.items.length ? <SectionHeader title="History" /> : null}
        </Column>
      }
      empty={
        <EmptyState
          isCompact={hasActiveMatches || isNarrowScreen}
          icon="flash"
          sports={['tennis', 'padel', 'football']}
          title={hasActiveMatches ? 'No results yet' : 'No matches yet'}
          message={
            hasActiveMatches
              ? 'Confirmed scores are kept here.'
              : 'Invite someone, play, and enter the score. A competitive win is 3 points in your city.'
          }
          action={
            hasActiveMatches
              ? undefined
              : { label: 'Set up a match', icon: 'add', onPress: () => navigation.navigate('MatchForm') }
          }
        />
      }
    />
  );
}

export function MatchesHeaderAction() {
  const navigation = useNavigation();
  return <IconButton icon="add" label="New match" onPress={() => navigation.navigate('MatchForm')} />;
}
