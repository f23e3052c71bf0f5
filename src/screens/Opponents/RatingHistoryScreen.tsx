import { LEVEL_LABELS, type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import {
  Card,
  CardsSkeleton,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  Header,
  ListCard,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Section,
  Stat,
  Text,
} from '../../components/ui';
import { getDifferenceColor } from '../../components/opponents';
import { useAccount } from '../../hooks/useAccount';
import { useOpenPath } from '../../hooks/useAppContext';
import { useOpponentSearch } from '../../hooks/useOpponentSearch';
import { useRatingHistory, useRatings } from '../../hooks/useRatings';
import type { RatingHistory } from '../../models/rating.model';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';
import { formatDifference, RatingChangeRow } from './components/RatingChangeRow';
import { RatingChart } from './components/RatingChart';
import { RatingExplanation } from './components/RatingExplanation';

export function RatingHistoryScreen({ route, navigation }: ScreenProps<'RatingHistory'>) {
  const { userId, sport } = route.params;
  const isOwn = useAccount().userId === userId;
  const query = useRatingHistory(userId, sport);
  const sports = useRatings(userId).data?.items.map((rating) => rating.sport) ?? [];

  return (
    <Screen coverSport={sport} header={<Header title="Rating" />}>
      <ScrollContent onRefresh={query.refetch}>
        {sports.length > 1 && (
          <ChipRow>
            {sports.map((option) => (
              <Chip
                key={option}
                sport={option}
                label={SPORT_CATALOGUE[option].label}
                isSelected={option === sport}
                onPress={() => navigation.setParams({ sport: option })}
              />
            ))}
          </ChipRow>
        )}
        <QueryView query={query} skeleton={<CardsSkeleton heights={[130, 220, 180]} />}>
          {(history) => (
            <>
              <RatingHeadline history={history} isOwn={isOwn} />
              {history.changes.length > 0 ? (
                <RatingProgress history={history} />
              ) : (
                <NoRatedMatches sport={sport} isOwn={isOwn} />
              )}
              <RatingExplanation />
              {history.changes.length > 0 && (
                <Section title="Rated matches">
                  <ListCard>
                    {[...history.changes].reverse().map((change, index) => (
                      <RatingChangeRow key={index} change={change} />
                    ))}
                  </ListCard>
                </Section>
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function RatingHeadline({ history, isOwn }: { history: RatingHistory; isOwn: boolean }) {
  const sportLabel = SPORT_CATALOGUE[history.sport].label;
  const lastChange = history.changes.at(-1);
  return (
    <Column>
      <Text variant="bodyStrong" role="heading" numberOfLines={1}>
        {isOwn ? `Your ${sportLabel.toLowerCase()} rating` : `${history.user.displayName} · ${sportLabel}`}
      </Text>
      <Stat value={history.rating} variant="liveMetric" />
      <Row gap={spacing.sm} isWrapping>
        {lastChange && (
          <Pill
            label={`${formatDifference(lastChange.difference)} last match`}
            color={getDifferenceColor(lastChange.difference)}
          />
        )}
        {history.isProvisional && <Pill label="Provisional" color={colors.warning} />}
        {history.level && <Pill label={LEVEL_LABELS[history.level]} />}
      </Row>
    </Column>
  );
}

function RatingProgress({ history }: { history: RatingHistory }) {
  const { ratingSeries, rating, changes, matchCount } = history;
  const isPartial = changes.length < matchCount;
  const totalDifference = rating - (ratingSeries[0] ?? rating);
  return (
    <Card gap={spacing.lg}>
      <RatingChart history={history} />
      <Row justify="space-between">
        <Stat value={matchCount} label={matchCount === 1 ? 'Match' : 'Matches'} />
        <Stat value={Math.max(...ratingSeries)} label={isPartial ? 'Recent peak' : 'Peak'} align="center" />
        <Stat
          value={formatDifference(totalDifference)}
          color={getDifferenceColor(totalDifference)}
          label={isPartial ? `Last ${changes.length}` : 'Since start'}
          align="right"
        />
      </Row>
    </Card>
  );
}

function NoRatedMatches({ sport, isOwn }: { sport: Sport; isOwn: boolean }) {
  const openPath = useOpenPath();
  const { setSport } = useOpponentSearch();
  const openSuggestions = () => {
    setSport(sport);
    openPath('/compete/opponents');
  };
  return (
    <Card padding={0}>
      <EmptyState
        isCompact
        icon="pulse"
        title="No rated matches yet"
        message="This is the starting rating for the level. The first confirmed competitive match moves it."
        action={isOwn ? { label: 'Find an opponent', onPress: openSuggestions } : undefined}
      />
    </Card>
  );
}
