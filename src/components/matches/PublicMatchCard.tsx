import { formatLevelRange, SPORT_CATALOGUE } from '@outdo/domain';
import { useIsFreeAt } from '../../hooks/useAvailability';
import { useOpenMatch } from '../../hooks/useOpenMatch';
import type { Match } from '../../models/match.model';
import { colors, spacing, sportThemes } from '../../theme';
import { describeFormat, describeLocation, formatMatchDate } from '../../utils/matchText';
import { Card, Pill, Row, Text, Touchable } from '../ui';
import { Lineup } from './Lineup';
import { ModePill, VacancyPill } from './MatchPills';
import { useJoinMatch } from './useJoinMatch';

export function PublicMatchCard({ match }: { match: Match }) {
  const openMatch = useOpenMatch();
  const openDetail = () => openMatch(match.id);
  const { teams, vacancyAction } = useJoinMatch(match, openDetail);
  const isFreeAt = useIsFreeAt();
  const hasFormatChoice = match.format === 'sets' || match.isRace;
  const hasLevelRange = match.minLevel !== null || match.maxLevel !== null;
  return (
    <Card gap={spacing.md} testID={`public-match-${match.id}`}>
      <Touchable onPress={openDetail}>
        <Row justify="space-between" gap={spacing.sm}>
          <Text variant="cardTitleSmall">{formatMatchDate(match.scheduledAt)}</Text>
          <Pill
            label={SPORT_CATALOGUE[match.sport].label}
            sport={match.sport}
            color={sportThemes[match.sport].color}
          />
        </Row>
        <Text variant="secondary" numberOfLines={1}>
          {describeLocation(match) || 'Venue to be agreed'}
        </Text>
      </Touchable>
      <Lineup
        teams={teams}
        teamSize={match.teamSize}
        vacancyAction={vacancyAction}
        onPressMember={openDetail}
        isCondensed
      />
      <Row isWrapping gap={6}>
        <ModePill mode={match.mode} />
        <Pill
          label={hasLevelRange || !hasFormatChoice ? formatLevelRange(match) : describeFormat(match)}
          color={colors.textSecondary}
        />
        {match.participantCapacity > 2 && <VacancyPill vacancyCount={match.vacancyCount} />}
        {match.isViewerParticipant ? (
          <Pill label="You're in" icon="checkmark" color={colors.accent} />
        ) : (
          isFreeAt(match.scheduledAt) && <Pill label="You're free then" color={colors.success} />
        )}
      </Row>
    </Card>
  );
}
