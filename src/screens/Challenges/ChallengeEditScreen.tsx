import { useUpdateChallenge } from '../../hooks/useChallengeActions';
import { useChallenge } from '../../hooks/useChallenges';
import type { ScreenProps } from '../../routes';
import { ChallengeLoader } from './ChallengeLoader';
import { copyToDraft } from './form/challengeDraft';
import { ChallengeForm } from './form/ChallengeForm';

export function ChallengeEditScreen({ route, navigation }: ScreenProps<'ChallengeEdit'>) {
  const { challengeId } = route.params;
  const update = useUpdateChallenge(challengeId);
  return (
    <ChallengeLoader query={useChallenge(challengeId)} isModal>
      {(challenge) => {
        const hasEditableRules = challenge.state === 'upcoming';
        return (
          <ChallengeForm
            heading="Edit challenge"
            initialDraft={copyToDraft(challenge)}
            editableFields={hasEditableRules ? 'rulesAndText' : 'text'}
            getSubmitLabel={() => 'Save changes'}
            isSaving={update.isPending}
            error={update.error}
            onSubmit={({ title, description, timeZone, rules }, allowClosing) =>
              update.mutate(
                { title, description, ...(hasEditableRules && { ...rules, timeZone }) },
                {
                  onSuccess: () => {
                    allowClosing();
                    navigation.goBack();
                  },
                },
              )
            }
          />
        );
      }}
    </ChallengeLoader>
  );
}
