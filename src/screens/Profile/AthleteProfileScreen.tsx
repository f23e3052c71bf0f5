import { getVisibleData, Header, QueryView, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useAthleteProfile } from '../../hooks/useUsers';
import type { ScreenProps } from '../../routes';
import { CompetitionActions, SocialActions } from './components/AthleteActions';
import { AthleteMenu } from './components/AthleteMenu';
import { ProfileContent, ProfileSkeleton } from './components/ProfileContent';

export function AthleteProfileScreen({ route }: ScreenProps<'AthleteProfile'>) {
  const { userId } = route.params;
  const profile = useAthleteProfile(userId);
  const athlete = getVisibleData(profile);
  const otherAthlete = useAccount().userId === userId ? undefined : athlete;
  return (
    <Screen
      coverSport={athlete?.sports[0]?.sport}
      coverHeight={190}
      header={<Header>{otherAthlete && <AthleteMenu athlete={otherAthlete} />}</Header>}
      footer={otherAthlete && <CompetitionActions athlete={otherAthlete} />}
    >
      <QueryView query={profile} skeleton={<ProfileSkeleton userId={userId} />}>
        {(loadedAthlete) => (
          <ProfileContent
            athlete={loadedAthlete}
            actions={otherAthlete && <SocialActions athlete={otherAthlete} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
