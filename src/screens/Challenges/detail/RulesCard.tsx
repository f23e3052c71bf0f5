import {
  countChallengeDays,
  formatChallengeValue,
  formatCount,
  formatDistance,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import {
  formatDateWithYear,
  formatTimeZone,
  getSourceNoun,
} from '../../../components/challenges/challengeText';
import { ListCard, ListRow, Section } from '../../../components/ui';
import type { Challenge } from '../../../models/challenge.model';

export function RulesCard({ challenge }: { challenge: Challenge }) {
  const { type, goal, startDate, endDate, timeZone } = challenge;
  const dates = `${formatDateWithYear(startDate, 'ccc d LLL')} to the end of ${formatDateWithYear(endDate, 'ccc d LLL')}`;
  const sourceLabel = type === 'matchWins' ? 'Results' : 'Uploads';
  return (
    <Section title="The rules">
      <ListCard>
        <ListRow icon="trophy-outline" {...describeWinning(challenge)} />
        {goal !== null && (
          <ListRow
            icon="flag-outline"
            title={`The goal is ${formatChallengeValue(type, goal)}`}
            subtitle="Anything beyond it still counts."
          />
        )}
        <ListRow icon="checkmark-circle-outline" {...describeCounting(challenge)} />
        <ListRow
          icon="calendar-outline"
          title={formatCount(countChallengeDays(challenge), 'day')}
          subtitle={`${dates}, ${formatTimeZone(timeZone)}. ${sourceLabel} can arrive up to a day late.`}
        />
      </ListCard>
    </Section>
  );
}

function describeWinning(challenge: Challenge) {
  const noun = getSourceNoun(challenge);
  return {
    distanceTotal: {
      title: 'The most kilometres win',
      subtitle: `Your ${noun}s add up, also those from before you joined.`,
    },
    bestTime: {
      title: `The fastest ${formatDistance(challenge.targetValue ?? 0)} wins`,
      subtitle: `Your quickest stretch within one ${noun}. The clock runs through pauses.`,
    },
    matchWins: {
      title: 'The most wins take it',
      subtitle: `${SPORT_CATALOGUE[challenge.sport].label} matches against anyone, in the challenge or not.`,
    },
  }[challenge.type];
}

function describeCounting(challenge: Challenge) {
  if (challenge.type === 'matchWins')
    return { title: 'Confirmed wins count', subtitle: "Friendlies and unfinished matches don't." };
  const noun = getSourceNoun(challenge);
  return challenge.access === 'public'
    ? { title: `Public ${noun}s count`, subtitle: "Private and followers-only ones don't." }
    : {
        title: `Public and followers-only ${noun}s count`,
        subtitle: "Private ones don't. The others see your numbers, not your routes.",
      };
}
