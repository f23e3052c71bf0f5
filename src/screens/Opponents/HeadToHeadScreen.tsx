import { getFirstName, type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { MatchRow } from '../../components/matches';
import {
  Button,
  CardsSkeleton,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  getVisibleData,
  Header,
  IconButton,
  PagedList,
  QueryView,
  RowsSkeleton,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useMatchHistory } from '../../hooks/useMatches';
import { useHeadToHead } from '../../hooks/useOpponents';
import type { HeadToHead, SportHeadToHead } from '../../models/opponent.model';
import type { UserSummary } from '../../models/user.model';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { RatingComparison, RecordComparison } from './components/HeadToHeadSummary';

export function HeadToHeadScreen({ route, navigation }: ScreenProps<'HeadToHead'>) {
  const { userId } = route.params;
  const query = useHeadToHead(userId);
  const headToHead = getVisibleData(query);
  const selected =
    headToHead?.sports.find(({ sport }) => sport === route.params.sport) ?? headToHead?.sports[0];

  return (
    <Screen
      coverSport={selected?.sport}
      header={
        <Header title="Head to head">
          {headToHead && (
            <IconButton
              icon="chatbubble-outline"
              label={`Message ${headToHead.user.displayName}`}
              onPress={() => navigation.navigate('Conversation', { userId })}
            />
          )}
        </Header>
      }
      footer={headToHead && <FooterActions opponent={headToHead.user} sport={selected?.sport} />}
    >
      {headToHead && selected ? (
        <SportMatchList
          headToHead={headToHead}
          selected={selected}
          onSelectSport={(sport) => navigation.setParams({ sport })}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryView query={query} skeleton={<CardsSkeleton heights={[200, 150, 130]} />}>
            {({ user }) => (
              <EmptyState
                icon="git-compare-outline"
                title="No sport in common yet"
                message={`Invite ${getFirstName(user.displayName)} to try one of yours.`}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}

interface SportMatchListProps {
  headToHead: HeadToHead;
  selected: SportHeadToHead;
  onSelectSport: (sport: Sport) => void;
}

function SportMatchList({ headToHead: { user, sports }, selected, onSelectSport }: SportMatchListProps) {
  const matches = useMatchHistory(useAccount().userId, { sport: selected.sport, opponentId: user.id });
  return (
    <PagedList
      query={matches}
      getKey={({ id }) => id}
      renderItem={(match) => <MatchRow match={match} />}
      skeleton={<RowsSkeleton rowCount={3} />}
      header={
        <Column gap={spacing.lg} style={{ paddingBottom: spacing.xs }}>
          <ChipRow>
            {sports.map(({ sport }) => (
              <Chip
                key={sport}
                sport={sport}
                label={SPORT_CATALOGUE[sport].label}
                isSelected={sport === selected.sport}
                onPress={() => onSelectSport(sport)}
              />
            ))}
          </ChipRow>
          <RecordComparison opponent={user} record={selected.record} />
          <RatingComparison opponent={user} comparison={selected} />
          <SectionHeader title="Your matches" />
        </Column>
      }
      empty={
        <EmptyState
          isCompact
          icon="flash-outline"
          title="You haven't played yet"
          message={`Invite ${getFirstName(user.displayName)} and open the score.`}
        />
      }
    />
  );
}

function FooterActions({ opponent, sport }: { opponent: UserSummary; sport: Sport | undefined }) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        flex={2}
        label="Challenge"
        variant="secondary"
        onPress={() => navigation.navigate('ChallengeForm', { opponent, sport })}
      />
      <Button
        flex={3}
        label="Invite to play"
        icon="flash"
        onPress={() => navigation.navigate('MatchForm', { opponent, sport })}
      />
    </>
  );
}
