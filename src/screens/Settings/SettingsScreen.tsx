import type { Visibility } from '@outdo/domain';
import { useState } from 'react';
import { VISIBILITY_OPTIONS, VisibilityPicker } from '../../components/profile/VisibilityPicker';
import { HealthToggleRow } from '../../components/recording/HealthToggleRow';
import { LocationToggleRow } from '../../components/recording/LocationToggleRow';
import {
  Avatar,
  Field,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Sheet,
  Text,
} from '../../components/ui';
import { WatchSettings } from '../../components/watch/WatchSettings';
import { useCurrentUser } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useAppContext';
import { useSignOut } from '../../hooks/useAuth';
import { useUpdateProfile } from '../../hooks/useUsers';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';
import { EmailSettings } from './components/EmailSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const [isVisibilitySheetOpen, setIsVisibilitySheetOpen] = useState(false);
  const visibilityOption = VISIBILITY_OPTIONS[user.defaultVisibility ?? 'private'];

  const saveVisibility = (defaultVisibility: Visibility) => {
    updateProfile.mutate({ defaultVisibility });
    setIsVisibilitySheetOpen(false);
  };
  const confirmSignOut = async () => {
    const message =
      'Anything that is waiting to sync stays on this phone, and uploads when you sign in again.';
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
  };

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent gap={spacing.xl}>
        <ListCard>
          <ListRow
            leading={<Avatar user={user} size={48} />}
            title={user.displayName}
            subtitle="Name, photo, city and sports"
            onPress={() => navigation.navigate('ProfileForm')}
          />
          <ListRow
            icon="calendar-outline"
            title="Playing profile"
            subtitle="Free times and Open to play"
            onPress={() => navigation.navigate('PlayingProfile')}
          />
        </ListCard>
        <Field label="Privacy">
          <ListCard>
            <ListRow
              icon={visibilityOption.icon}
              title="Default visibility"
              subtitle={visibilityOption.title}
              onPress={() => setIsVisibilitySheetOpen(true)}
            />
            <ListRow
              icon="person-add-outline"
              title="Follow requests"
              onPress={() => navigation.navigate('FollowRequests')}
            />
            <ListRow
              icon="ban-outline"
              title="Blocked athletes"
              onPress={() => navigation.navigate('BlockedAthletes')}
            />
          </ListCard>
        </Field>
        <Field label="Location and health">
          <ListCard>
            <LocationToggleRow />
            <HealthToggleRow />
          </ListCard>
        </Field>
        <WatchSettings />
        <EmailSettings />
        <Field label="Account">
          <ListCard>
            {user.phone ? (
              <ListRow icon="call-outline" title={user.phone} subtitle="You sign in with this number" />
            ) : null}
            {user.hasPassword && (
              <ListRow
                icon="key-outline"
                title="Change password"
                onPress={() => navigation.navigate('PasswordChange')}
              />
            )}
            <ListRow
              icon="document-text-outline"
              title="Data credits"
              onPress={() => navigation.navigate('DataCredits')}
            />
            <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={confirmSignOut} />
            <ListRow
              icon="trash-outline"
              title="Delete account"
              color={colors.error}
              onPress={() => navigation.navigate('AccountDeletion')}
            />
          </ListCard>
        </Field>
      </ScrollContent>
      <Sheet
        title="Default visibility"
        isOpen={isVisibilitySheetOpen}
        onClose={() => setIsVisibilitySheetOpen(false)}
      >
        <Text variant="secondary">
          For new activities and posts, and for the results and badges on your profile. Earlier activities
          keep their own setting.
        </Text>
        <VisibilityPicker value={user.defaultVisibility} onChange={saveVisibility} />
      </Sheet>
    </Screen>
  );
}
