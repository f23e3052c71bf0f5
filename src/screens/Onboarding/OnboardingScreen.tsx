import { LIMITS, type Visibility } from '@outdo/domain';
import { useState } from 'react';
import { CityPicker } from '../../components/profile/CityPicker';
import { LevelsPicker, SportsPicker } from '../../components/profile/SportsPicker';
import { VisibilityPicker } from '../../components/profile/VisibilityPicker';
import {
  Button,
  Column,
  FormError,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
  TextField,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useSignOut } from '../../hooks/useAuth';
import { useUpdateProfile } from '../../hooks/useUsers';
import type { City } from '../../models/user.model';
import { colors, spacing } from '../../theme';

export function OnboardingScreen() {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const updateProfile = useUpdateProfile({ hasInlineError: true });
  // An account that was created by phone has no name yet.
  const needsName = user.email === null;
  const [displayName, setDisplayName] = useState(needsName ? '' : user.displayName);
  const [sports, setSports] = useState(user.sports);
  const [city, setCity] = useState<City | null>(user.city);
  const [visibility, setVisibility] = useState<Visibility | null>(null);
  const [stepIndex, setStepIndex] = useState(0);

  const nameStep = {
    title: "What's your name?",
    subtitle: 'This is how other athletes see you.',
    missingLabel: displayName.trim() ? null : 'Enter your name',
    content: (
      <TextField
        label="Name"
        value={displayName}
        onChangeText={setDisplayName}
        maxLength={LIMITS.displayNameLength}
        autoComplete="name"
        autoFocus
      />
    ),
  };
  const profileSteps = [
    {
      title: 'What do you play?',
      subtitle: 'Pick as many as you like.',
      missingLabel: sports.length > 0 ? null : 'Pick at least one sport',
      content: <SportsPicker value={sports} onChange={setSports} />,
    },
    {
      title: "What's your level?",
      subtitle: 'It finds you even games. Your results fine-tune it.',
      missingLabel: null,
      content: <LevelsPicker value={sports} onChange={setSports} />,
    },
    {
      title: 'Where do you play?',
      subtitle: 'Your city sets your rankings and who you can meet.',
      missingLabel: city ? null : 'Pick your city',
      content: <CityPicker value={city} onChange={setCity} />,
    },
    {
      title: 'Who sees your sport?',
      subtitle: 'The default for your activities, results and badges. You can change it for each activity.',
      missingLabel: visibility ? null : 'Choose who sees it',
      content: (
        <>
          <VisibilityPicker value={visibility} onChange={setVisibility} />
          <Notice
            icon="shield-checkmark-outline"
            message="Whatever you choose, others never see where a route starts or ends."
          />
        </>
      ),
    },
  ];
  const steps = needsName ? [nameStep, ...profileSteps] : profileSteps;
  const step = steps[stepIndex] ?? nameStep;
  const isLastStep = stepIndex === steps.length - 1;

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const saveProfile = () =>
    updateProfile.mutate({
      displayName,
      sports,
      cityId: city?.id,
      defaultVisibility: visibility ?? undefined,
    });
  useAndroidBackButton(stepIndex > 0 ? showPreviousStep : null);

  return (
    <Screen
      header={
        <Row gap={spacing.lg} style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
          {stepIndex > 0 ? (
            <IconButton icon="chevron-back" label="Back" onPress={showPreviousStep} />
          ) : (
            <IconButton icon="log-out-outline" label="Sign out" onPress={signOut} />
          )}
          <Column flex={1}>
            <ProgressBar label="Setup" fraction={(stepIndex + 1) / steps.length} />
          </Column>
          <Text
            variant="secondaryStrong"
            color={colors.textSecondary}
          >{`${stepIndex + 1} of ${steps.length}`}</Text>
        </Row>
      }
      footer={
        <Button
          flex={1}
          label={step.missingLabel ?? (isLastStep ? "Let's go" : 'Continue')}
          isDisabled={step.missingLabel !== null}
          isLoading={updateProfile.isPending}
          onPress={isLastStep ? saveProfile : () => setStepIndex(stepIndex + 1)}
        />
      }
    >
      <ScrollContent key={stepIndex}>
        <Column gap={spacing.xs}>
          <Text variant="hero" role="heading">
            {step.title}
          </Text>
          <Text color={colors.textSecondary}>{step.subtitle}</Text>
        </Column>
        <FormError error={updateProfile.error} onRetry={saveProfile} />
        {step.content}
      </ScrollContent>
    </Screen>
  );
}
