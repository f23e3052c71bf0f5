import { describeSetRule, formatLevelRange, SET_FORMAT_CATALOGUE } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Card, ListCard, ListRow, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { Match } from '../../../models/match.model';
import { colors, spacing } from '../../../theme';
import { describeFormat, describeLocation, formatMatchDate } from '../../../utils/matchText';
import { getMemberName } from './matchHeadline';

export function ProposalCard({ match }: { match: Match }) {
  const { userId } = useAccount();
  if (!match.proposedScheduledAt || !match.isViewerParticipant) return null;
  return (
    <Card gap={2} borderColor={colors.warning} style={{ backgroundColor: colors.warningSurface }}>
      <Text
        variant="label"
        color={colors.warning}
      >{`${getMemberName(match, match.proposedBy, userId)} proposed another time`}</Text>
      <Text variant="cardTitle">{formatMatchDate(match.proposedScheduledAt)}</Text>
      {match.organiserId !== userId && (
        <Text variant="secondary">{`Waiting for ${getMemberName(match, match.organiserId, userId)} to answer`}</Text>
      )}
    </Card>
  );
}

export function ScheduleDetails({ match }: { match: Match }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { venue, setFormat } = match;
  return (
    <>
      <ListCard>
        {match.state === 'cancelled' && (
          <ListRow icon="calendar-outline" title={formatMatchDate(match.scheduledAt)} />
        )}
        <ListRow
          icon="location-outline"
          title={describeLocation(match) || 'Venue to be agreed'}
          onPress={
            venue
              ? () => navigation.dispatch(StackActions.push('VenueDetail', { venueId: venue.id }))
              : undefined
          }
        />
        <ListRow
          icon="list-outline"
          title={describeFormat(match)}
          subtitle={setFormat ? describeSetRule(SET_FORMAT_CATALOGUE[setFormat].setRule) : undefined}
        />
        {match.access === 'public' && <ListRow icon="speedometer-outline" title={formatLevelRange(match)} />}
        {match.state === 'scheduled' && match.mode === 'competitive' && (
          <ListRow
            icon="podium-outline"
            title="3 points for a win"
            subtitle="Once both sides agree on the score"
          />
        )}
      </ListCard>
      {match.note ? (
        <Card gap={spacing.xs}>
          <Text variant="label">
            {match.organiserId === userId
              ? 'Your note'
              : `Note from ${getMemberName(match, match.organiserId, userId)}`}
          </Text>
          <Text>{match.note}</Text>
        </Card>
      ) : null}
    </>
  );
}
