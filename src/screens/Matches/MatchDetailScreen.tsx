import { SPORT_CATALOGUE } from '@outdo/domain';
import { ModePill, VacancyPill } from '../../components/matches';
import { Column, Pill, Row, Screen, ScrollContent, Text } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import type { Match } from '../../models/match.model';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { renderMatchFooter } from './detail/MatchFooter';
import { MatchHeader } from './detail/MatchHeader';
import { getMatchHeadline } from './detail/matchHeadline';
import { MatchLineupCard } from './detail/MatchLineupCard';
import { ResultDetails } from './detail/ResultDetails';
import { ProposalCard, ScheduleDetails } from './detail/ScheduleDetails';
import { WinCelebration } from './detail/WinCelebration';
import { MatchLoader } from './MatchLoader';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>) {
  return (
    <MatchLoader matchId={route.params.matchId}>
      {(match, refetch) => <MatchDetail match={match} onRefresh={refetch} />}
    </MatchLoader>
  );
}

function MatchDetail({ match, onRefresh }: { match: Match; onRefresh: () => Promise<unknown> }) {
  const { userId } = useAccount();
  const { title, subtitle } = getMatchHeadline(match, userId);
  const hasResult = match.state !== 'scheduled' && match.state !== 'cancelled';
  return (
    <Screen
      coverSport={match.sport}
      header={<MatchHeader match={match} />}
      footer={renderMatchFooter(match, userId)}
    >
      <ScrollContent onRefresh={onRefresh}>
        <Column gap={2}>
          <Row isWrapping gap={spacing.sm} style={{ marginBottom: 6 }}>
            <Pill label={SPORT_CATALOGUE[match.sport].label} sport={match.sport} />
            <ModePill mode={match.mode} />
            {match.state === 'scheduled' && match.vacancyCount > 0 && !match.hasStarted() && (
              <VacancyPill vacancyCount={match.vacancyCount} />
            )}
          </Row>
          <Text variant="hero" role="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </Column>
        {hasResult ? (
          <ResultDetails match={match} />
        ) : (
          <>
            <ProposalCard match={match} />
            <MatchLineupCard match={match} />
            <ScheduleDetails match={match} />
          </>
        )}
      </ScrollContent>
      <WinCelebration match={match} />
    </Screen>
  );
}
