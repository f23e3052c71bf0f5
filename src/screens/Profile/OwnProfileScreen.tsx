import { useNavigation } from '@react-navigation/native';
import { IconButton, QueryView, Screen, Spacer, TabHeader } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAthleteProfile } from '../../hooks/useUsers';
import { FollowRequestsCard } from './components/FollowRequestsCard';
import { ProfileContent, ProfileSkeleton } from './components/ProfileContent';

export function OwnProfileScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const profile = useAthleteProfile(user.id);
  return (
    <Screen
      isTab
      coverSport={user.sports[0]?.sport}
      coverHeight={190}
      header={
        <TabHeader title={<Spacer />}>
          <IconButton icon="pencil" label="Edit profile" onPress={() => navigation.navigate('ProfileForm')} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <QueryView query={profile} skeleton={<ProfileSkeleton userId={user.id} />}>
        {(athlete) => <ProfileContent athlete={athlete} actions={<FollowRequestsCard />} />}
      </QueryView>
    </Screen>
  );
}
