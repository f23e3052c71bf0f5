import { useNavigation } from '@react-navigation/native';
import { AcceptInvitationButton, MatchRow, VacancyPill } from '../../../components/matches';
import { ShowMoreButton } from '../../../components/queries/ShowMoreButton';
import { Button, ListCard, type PagedQueryState, Pill, Section } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useOpenMatch } from '../../../hooks/useOpenMatch';
import type { Match } from '../../../models/match.model';
import { colors } from '../../../theme';

interface ActiveMatchGroupProps {
  title: string;
  query: PagedQueryState<Match>;
  /** Gives each row a button for the answer that it needs. */
  isActionRequired?: boolean;
  /** Matches that another group already lists. */
  excludedMatches?: Match[];
}

/** Renders nothing while the group has no match. */
export function ActiveMatchGroup({
  title,
  query,
  isActionRequired,
  excludedMatches = [],
}: ActiveMatchGroupProps) {
  const matches = (query.data?.items ?? []).filter(
    ({ id }) => !excludedMatches.some((match) => match.id === id),
  );
  if (matches.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {matches.map((match) => (
          <MatchRow
            key={match.id}
            match={match}
            trailing={isActionRequired ? <AnswerButton match={match} /> : renderStatus(match)}
          />
        ))}
        {query.hasNextPage && <ShowMoreButton query={query} />}
      </ListCard>
    </Section>
  );
}

function renderStatus(match: Match) {
  if (match.state === 'submitted') return <Pill label="Score sent" color={colors.textSecondary} />;
  if (match.state === 'disputed') return <Pill label="Disputed" color={colors.error} />;
  if (match.proposedScheduledAt) return <Pill label="New time?" color={colors.warning} />;
  if (match.vacancyCount > 0) return <VacancyPill vacancyCount={match.vacancyCount} />;
  if (match.members.some(({ hasAccepted }) => !hasAccepted))
    return <Pill label="Invited" color={colors.warning} />;
  return undefined;
}

function AnswerButton({ match }: { match: Match }) {
  const navigation = useNavigation();
  const openMatch = useOpenMatch();
  const { userId } = useAccount();

  if (match.hasInvitationFor(userId)) return <AcceptInvitationButton match={match} />;
  if (match.state === 'scheduled' && !match.proposedScheduledAt) {
    return (
      <Button
        label="Add score"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('ScoreEntry', { matchId: match.id })}
      />
    );
  }
  const label = match.allowsAction('confirm')
    ? 'Review'
    : match.state === 'disputed'
      ? 'Disputed'
      : 'New time';
  return <Button label={label} variant="secondary" isSmall onPress={() => openMatch(match.id)} />;
}
