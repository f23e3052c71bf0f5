import { getConfirmationDeadline, getSubmissionDeadline } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { Duration } from 'luxon';
import { formatTimeUntil } from '../../../components/challenges/challengeText';
import { Avatar, Card, Icon, ListCard, ListRow, Notice, Row, Stat, Text } from '../../../components/ui';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { ChallengeDetail } from '../../../models/challenge.model';
import { colors, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';
import { describeInvitation } from '../list/InvitationCard';
import { describeWinners } from '../resultText';

const COUNTDOWN_UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

/** What the viewer needs to know about a challenge that is not simply under way. */
export function StateBanner({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  if (challenge.isFinal) {
    return (
      <ListCard>
        <ListRow
          leading={<Icon name="trophy" size={26} color={colors.gold} />}
          title={describeWinners(challenge)}
          subtitle="See the result"
          onPress={() => navigation.navigate('ChallengeResult', { challengeId: challenge.id })}
        />
      </ListCard>
    );
  }
  if (challenge.hasEnded)
    return (
      <Notice icon="hourglass-outline" color={colors.warning} message={describeProvisionalState(challenge)} />
    );
  return (
    <>
      {challenge.membership === 'removed' && (
        <Notice message="The organiser removed you from this challenge." />
      )}
      {challenge.membership === 'invited' && (
        <Row gap={spacing.sm}>
          <Avatar user={challenge.inviter} size={28} />
          <Text variant="bodyStrong">{describeInvitation(challenge)}</Text>
        </Row>
      )}
      {challenge.needsInvitees && (
        <ListCard>
          <ListRow
            icon="person-add-outline"
            title="It's just you so far"
            subtitle="Invite someone, or share the code"
            onPress={() => navigation.navigate('ChallengeInvite', { challengeId: challenge.id })}
          />
        </ListCard>
      )}
      {challenge.state === 'upcoming' && <Countdown startsAt={challenge.startsAt} />}
    </>
  );
}

function Countdown({ startsAt }: { startsAt: Date }) {
  const remainingMs = Math.max(0, startsAt.getTime() - useCurrentDate(1000).getTime());
  const remaining = Duration.fromMillis(remainingMs).shiftTo(...COUNTDOWN_UNITS);
  return (
    <Card padding={spacing.md}>
      <Row justify="space-around" accessible role="timer" aria-label={`Starts ${formatDayAndTime(startsAt)}`}>
        {COUNTDOWN_UNITS.map((unit) => (
          <Stat
            key={unit}
            value={String(Math.floor(remaining[unit])).padStart(2, '0')}
            label={unit}
            variant="title"
            align="center"
          />
        ))}
      </Row>
    </Card>
  );
}

function describeProvisionalState(challenge: ChallengeDetail): string {
  const ending =
    challenge.membership === 'invited' ? "It's too late to accept: this challenge has ended." : "Time's up.";
  if (challenge.type === 'matchWins') {
    return `${ending} Results can still be confirmed. Final within ${formatTimeUntil(getConfirmationDeadline(challenge))}.`;
  }
  return `${ending} Late uploads can still change the standings. Final in ${formatTimeUntil(getSubmissionDeadline(challenge))}.`;
}
