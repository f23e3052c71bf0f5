import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LevelsPicker } from '../../components/profile/SportsPicker';
import {
  Button,
  CardsSkeleton,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useAppContext';
import { usePlayingProfile, useUpdatePlayingProfile } from '../../hooks/useAvailability';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUpdateProfile } from '../../hooks/useUsers';
import type { UserSport } from '../../models/user.model';
import type { ApiSchemas } from '../../services/api.types';
import { spacing } from '../../theme';
import { AvailabilityGrid } from './components/AvailabilityGrid';
import { OpenToPlayCard } from './components/OpenToPlayCard';

export function PlayingProfileScreen() {
  const navigation = useNavigation();
  const showToast = useToast();
  const currentUser = useCurrentUser();
  const query = usePlayingProfile();
  const playingProfileMutation = useUpdatePlayingProfile();
  const levelsMutation = useUpdateProfile();
  // Only what the athlete changes is sent, so an untouched switch keeps following the default visibility.
  const [changes, setChanges] = useState<ApiSchemas['PlayingProfileChanges']>({});
  const [changedSports, setChangedSports] = useState<UserSport[] | null>(null);
  const hasChanges = changedSports !== null || Object.keys(changes).length > 0;
  const markSaved = useDiscardGuard(hasChanges);

  const closeScreen = () => {
    markSaved();
    showToast({ message: 'Playing profile saved' });
    navigation.goBack();
  };
  const saveChanges = () =>
    playingProfileMutation.mutate(changes, {
      onSuccess: () =>
        changedSports
          ? levelsMutation.mutate({ sports: changedSports }, { onSuccess: closeScreen })
          : closeScreen(),
    });

  return (
    <Screen
      header={<Header title="Playing profile" />}
      footer={
        <Button
          flex={1}
          label={hasChanges ? 'Save' : 'No changes to save'}
          isDisabled={!hasChanges}
          isLoading={playingProfileMutation.isPending || levelsMutation.isPending}
          onPress={saveChanges}
        />
      }
    >
      <ScrollContent gap={spacing.xl}>
        <QueryView query={query} skeleton={<CardsSkeleton heights={[90, 280, 130]} />}>
          {(profile) => (
            <>
              <OpenToPlayCard
                value={changes.isOpenToPlay ?? profile.isOpenToPlay}
                onChange={(isOpenToPlay) => setChanges({ ...changes, isOpenToPlay })}
              />
              <Section title="When you can play">
                <AvailabilityGrid
                  value={changes.availabilityMask ?? profile.availabilityMask}
                  onChange={(availabilityMask) => setChanges({ ...changes, availabilityMask })}
                />
              </Section>
              <Section title="Your levels">
                <Text variant="secondary">
                  Your level sets your starting rating. After your first competitive match, only results move
                  it.
                </Text>
                <LevelsPicker value={changedSports ?? currentUser.sports} onChange={setChangedSports} />
              </Section>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
