import { countChallengeDays, formatCount, getCalendarDate, getFirstName, LIMITS } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  Avatar,
  AvatarStack,
  CardsSkeleton,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useAppContext';
import { useCreateChallenge } from '../../hooks/useChallengeActions';
import { useChallenge } from '../../hooks/useChallenges';
import { useAthleteProfile } from '../../hooks/useUsers';
import type { CurrentUser } from '../../models/user.model';
import type { RootRoutes, ScreenProps } from '../../routes';
import type { ApiSchemas } from '../../services/api.types';
import { ChallengeLoader } from './ChallengeLoader';
import {
  type ChallengeDraft,
  copyToDraft,
  createDates,
  createDefaultDraft,
  formatTargetText,
} from './form/challengeDraft';
import { ChallengeForm, type ChallengeFormValues } from './form/ChallengeForm';

const HEAD_TO_HEAD_DAY_COUNT = 7;

type Invitations = Pick<ApiSchemas['NewChallenge'], 'inviteeIds' | 'previousChallengeId'>;

export function ChallengeFormScreen({ route }: ScreenProps<'ChallengeForm'>) {
  const { opponent, sport } = route.params ?? {};
  const currentUser = useCurrentUser();
  const opponentProfile = useAthleteProfile(opponent?.id ?? currentUser.id);
  const submission = useCreationForm(opponent && { inviteeIds: [opponent.id] });
  const getSubmitLabel = ({ access }: ChallengeDraft) => {
    if (opponent) return 'Send challenge';
    return access === 'invite' ? 'Create and invite' : 'Create challenge';
  };
  if (opponent && !sport && opponentProfile.isLoading) {
    return (
      <Screen header={<Header title="New challenge" isModal />}>
        <ScrollContent>
          <CardsSkeleton heights={[116, 64, 160]} />
        </ScrollContent>
      </Screen>
    );
  }
  const sharedSport = currentUser.sports.find((own) =>
    opponentProfile.data?.sports.some((other) => other.sport === own.sport),
  )?.sport;
  return (
    <ChallengeForm
      heading="New challenge"
      initialDraft={createInitialDraft(currentUser, { ...route.params, sport: sport ?? sharedSport })}
      getSubmitLabel={getSubmitLabel}
      invitees={
        opponent && (
          <ListCard>
            <ListRow
              leading={<Avatar user={opponent} />}
              title={opponent.displayName}
              subtitle="Gets your challenge straight away"
            />
          </ListCard>
        )
      }
      {...submission}
    />
  );
}

/** Creates a challenge with the rules and the participants of a finished one. */
export function ChallengeRepeatScreen({ route }: ScreenProps<'ChallengeRepeat'>) {
  const { challengeId } = route.params;
  const submission = useCreationForm({ previousChallengeId: challengeId });
  return (
    <ChallengeLoader query={useChallenge(challengeId)} isModal>
      {(previous) => {
        const today = getCalendarDate(new Date(), previous.timeZone);
        const inviteeCount = Math.min(previous.participantCount - 1, LIMITS.inviteeCount);
        return (
          <ChallengeForm
            heading="Run it again"
            initialDraft={{ ...copyToDraft(previous), ...createDates(today, countChallengeDays(previous)) }}
            getSubmitLabel={() => (inviteeCount > 0 ? 'Create and invite' : 'Create challenge')}
            invitees={
              inviteeCount > 0 && (
                <ListCard>
                  <ListRow
                    leading={<AvatarStack users={previous.leaders} />}
                    title="The same people"
                    subtitle={`Invites ${formatCount(inviteeCount, 'athlete')} from last time`}
                  />
                </ListCard>
              )
            }
            {...submission}
          />
        );
      }}
    </ChallengeLoader>
  );
}

/** Without `invitations`, an invite-only challenge continues to the invitation screen. */
function useCreationForm(invitations: Invitations | undefined) {
  const navigation = useNavigation();
  const showToast = useToast();
  const creation = useCreateChallenge();
  const onSubmit = ({ rules, ...values }: ChallengeFormValues, allowClosing: () => void) =>
    creation.mutate(
      { ...values, ...rules, ...invitations },
      {
        onSuccess: ({ id: challengeId, access, invitationCount }) => {
          allowClosing();
          navigation.dispatch(StackActions.replace('ChallengeDetail', { challengeId }));
          if (invitationCount > 0) showToast({ message: 'Challenge sent', tone: 'success' });
          else if (access === 'invite') navigation.navigate('ChallengeInvite', { challengeId });
        },
      },
    );
  return { onSubmit, isSaving: creation.isPending, error: creation.error };
}

function createInitialDraft(
  user: CurrentUser,
  { opponent, sport, template }: RootRoutes['ChallengeForm'] = {},
): ChallengeDraft {
  const timeZone = user.city?.timeZone ?? 'UTC';
  const today = getCalendarDate(new Date(), timeZone);
  const draft = createDefaultDraft(
    template?.sport ?? sport ?? user.sports[0]?.sport ?? 'run',
    today,
    timeZone,
  );
  if (template) {
    const { type, targetValue, dayCount } = template;
    return {
      ...draft,
      type,
      targetText: formatTargetText(type, targetValue),
      ...createDates(today, dayCount),
    };
  }
  if (!opponent) return draft;
  const title = [...`${getFirstName(user.displayName)} vs ${getFirstName(opponent.displayName)}`]
    .slice(0, LIMITS.titleLength)
    .join('');
  return { ...draft, title, targetText: '', ...createDates(today, HEAD_TO_HEAD_DAY_COUNT) };
}
