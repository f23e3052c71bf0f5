import { formatDistance } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  EXCLUSION_MESSAGES,
  getSourceNoun,
  splitChallengeValue,
} from '../../../components/challenges/challengeText';
import { ShowMoreButton } from '../../../components/queries/ShowMoreButton';
import {
  Button,
  Card,
  Icon,
  type IconName,
  ListCard,
  ListRow,
  QueryView,
  RowsSkeleton,
  Section,
  Stat,
  Text,
} from '../../../components/ui';
import { useToast } from '../../../hooks/useAppContext';
import { useUpdateActivity } from '../../../hooks/useActivities';
import { useChallengeSources } from '../../../hooks/useChallenges';
import type { Challenge, ChallengeSource } from '../../../models/challenge.model';
import { getErrorMessage } from '../../../services/errorMessages';
import { colors } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';

/** The viewer's activities or matches in the window, each counted or with the reason why not. */
export function SourceList({ challenge, title = 'What counted' }: { challenge: Challenge; title?: string }) {
  const sources = useChallengeSources(challenge.id);
  return (
    <Section title={title}>
      <QueryView query={sources} skeleton={<RowsSkeleton rowCount={2} />} isCompact>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text variant="secondary">{describeEmptyList(challenge)}</Text>
            </Card>
          ) : (
            <ListCard>
              {items.map((source) => (
                <SourceRow key={source.id} challenge={challenge} source={source} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      <ShowMoreButton query={sources} />
    </Section>
  );
}

interface SourceProps {
  challenge: Challenge;
  source: ChallengeSource;
}

function SourceRow({ challenge, source }: SourceProps) {
  const navigation = useNavigation();
  const { id, title, distanceM, exclusionReason, occurredAt } = source;
  const isMatch = challenge.type === 'matchWins';
  const activityTitle =
    exclusionReason && distanceM !== null ? `${title} · ${formatDistance(distanceM)}` : title;
  const openSource = () =>
    navigation.dispatch(
      isMatch
        ? StackActions.push('MatchDetail', { matchId: id })
        : StackActions.push('ActivityDetail', { activityId: id }),
    );
  return (
    <ListRow
      leading={<Icon {...getStatusIcon(source)} size={22} />}
      title={isMatch ? `vs ${title || 'a hidden athlete'}` : activityTitle}
      subtitle={exclusionReason ? EXCLUSION_MESSAGES[exclusionReason] : formatDayAndTime(occurredAt)}
      onPress={openSource}
      trailing={renderOutcome({ challenge, source })}
    />
  );
}

function renderOutcome({ challenge, source }: SourceProps) {
  if (source.value !== null) {
    const { value, unit } = splitChallengeValue(challenge.type, source.value);
    return (
      <Stat
        value={challenge.type === 'bestTime' ? value : `+${value}`}
        unit={unit}
        variant="cardTitleSmall"
        align="right"
      />
    );
  }
  return isHidden(source) && !challenge.isFinal ? (
    <VisibilityButton challenge={challenge} source={source} />
  ) : undefined;
}

/** Gives the activity the narrowest visibility with which it counts. */
function VisibilityButton({ challenge, source }: SourceProps) {
  const showToast = useToast();
  const update = useUpdateActivity(source.id);
  const isPublic = challenge.access === 'public';
  const changeVisibility = () =>
    update.mutate(
      { visibility: isPublic ? 'public' : 'followers' },
      {
        onSuccess: () =>
          showToast({
            message: `${source.title} is now ${isPublic ? 'public' : 'visible to followers'}`,
            tone: 'success',
          }),
        onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
      },
    );
  return (
    <Button
      label={isPublic ? 'Make public' : 'Show to followers'}
      variant="text"
      isSmall
      isLoading={update.isPending}
      onPress={changeVisibility}
      style={{ maxWidth: 96, paddingHorizontal: 0 }}
    />
  );
}

function isHidden({ exclusionReason }: ChallengeSource): boolean {
  return exclusionReason === 'private' || exclusionReason === 'followersOnly';
}

function getStatusIcon(source: ChallengeSource): { name: IconName; color: string } {
  const { exclusionReason } = source;
  if (!exclusionReason) return { name: 'checkmark-circle', color: colors.success };
  if (isHidden(source)) return { name: 'lock-closed', color: colors.warning };
  if (exclusionReason === 'unconfirmed' || exclusionReason === 'unaccepted')
    return { name: 'time', color: colors.warning };
  return { name: 'remove-circle', color: colors.textSecondary };
}

function describeEmptyList(challenge: Challenge): string {
  const noun = challenge.type === 'matchWins' ? 'result' : getSourceNoun(challenge);
  return challenge.hasEnded
    ? `You had no ${noun}s in these dates.`
    : `No ${noun}s in these dates yet. Your next one shows up here.`;
}
