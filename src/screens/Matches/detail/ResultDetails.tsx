import { formatCount, MATCH_RESULT_POINTS } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { MatchChallengeRows } from '../../../components/challenges';
import { Scoreboard } from '../../../components/matches';
import { MatchRatingRow } from '../../../components/opponents';
import { Avatar, Card, Icon, ListCard, ListRow, Notice, Row, Section, Text } from '../../../components/ui';
import { useAccount, useCurrentUser } from '../../../hooks/useAccount';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import { useMatchRating } from '../../../hooks/useRatings';
import { listMemberUsers, type Match } from '../../../models/match.model';
import { colors, spacing } from '../../../theme';
import { formatTimeLeft, getMemberName } from './matchHeadline';

export function ResultDetails({ match }: { match: Match }) {
  return (
    <>
      {match.state === 'disputed' && <DisputeCard match={match} />}
      <Scoreboard match={match} />
      {match.isViewerParticipant && match.state !== 'disputed' && <ResultEffects match={match} />}
      {match.responseDeadline && (
        <Row justify="center" gap={spacing.sm}>
          <Icon name="time-outline" size={16} color={colors.textSecondary} />
          <Text variant="secondary">
            {match.state === 'submitted'
              ? `Confirms by itself in ${formatTimeLeft(match.responseDeadline)}`
              : `Cancelled in ${formatTimeLeft(match.responseDeadline)} unless it is corrected`}
          </Text>
        </Row>
      )}
      {match.state === 'confirmed' && <PlayerList match={match} />}
    </>
  );
}

function DisputeCard({ match }: { match: Match }) {
  const { userId } = useAccount();
  return (
    <Card gap={spacing.xs} borderColor={colors.error}>
      <Text
        variant="label"
        color={colors.error}
      >{`${getMemberName(match, match.disputedBy, userId)} disputed it`}</Text>
      <Text variant="bodyStrong">{match.disputeReason ?? 'No reason given.'}</Text>
      {!match.allowsAction('submitResult') && (
        <Text variant="secondary">{`Waiting for ${getMemberName(match, match.organiserId ?? match.submittedBy, userId)} to correct the score.`}</Text>
      )}
    </Card>
  );
}

/** What the result changes for the viewer, or why it changes nothing. */
function ResultEffects({ match }: { match: Match }) {
  const { city } = useCurrentUser();
  const hasRatingChange = Boolean(useMatchRating(match.id).data?.change);
  const result = match.viewerResult;
  if (!result)
    return <Notice message="An unfinished match stays in your history, and changes no ranking or rating." />;
  if (match.mode === 'friendly')
    return <Notice message="A friendly match stays in your history, and changes no ranking or rating." />;
  if (match.state === 'confirmed' && !match.isVerified && !match.allowsAction('confirm')) {
    return (
      <Notice
        color={colors.warning}
        message="No points yet. The other side never accepted this match, so it counts once they approve the score."
      />
    );
  }

  const points = MATCH_RESULT_POINTS[result];
  const pendingTitle = match.allowsAction('confirm') ? 'When you confirm' : 'Once it is confirmed';
  return (
    <>
      <Section title={match.isCounted ? 'What it changed' : pendingTitle}>
        <ListCard>
          <ListRow
            icon="podium-outline"
            title={city?.id === match.viewerCityId ? `${city.name} ranking` : 'Ranking in your previous city'}
            trailing={
              <Text variant="section" color={points > 0 ? colors.success : colors.textSecondary}>
                {points > 0 ? `+${formatCount(points, 'point')}` : 'No points'}
              </Text>
            }
          />
          {hasRatingChange && <MatchRatingRow matchId={match.id} />}
        </ListCard>
      </Section>
      <MatchChallengeRows matchId={match.id} />
    </>
  );
}

/** An opponent's row opens the head-to-head record; any other row opens the profile. */
function PlayerList({ match }: { match: Match }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const openAthlete = useOpenAthlete();
  const users = listMemberUsers(match.members).filter(({ id }) => id !== userId);
  if (users.length === 0) return null;
  return (
    <ListCard>
      {users.map((user) => {
        const isOpponent =
          match.isViewerParticipant && match.findTeamIndex(user.id) !== match.viewerTeamIndex;
        return (
          <ListRow
            key={user.id}
            leading={<Avatar user={user} size={32} />}
            title={user.displayName}
            subtitle={isOpponent ? 'Head to head' : 'View profile'}
            onPress={() =>
              isOpponent
                ? navigation.dispatch(
                    StackActions.push('HeadToHead', { userId: user.id, sport: match.sport }),
                  )
                : openAthlete(user.id)
            }
          />
        );
      })}
    </ListCard>
  );
}
