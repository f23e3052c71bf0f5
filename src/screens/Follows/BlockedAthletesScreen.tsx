import { Avatar, Button, EmptyState, Header, ListRow, PagedList, Screen } from '../../components/ui';
import { useBlockedAthletes, useUnblockAthlete } from '../../hooks/useFollows';

export function BlockedAthletesScreen() {
  const athletes = useBlockedAthletes();
  const unblockAthlete = useUnblockAthlete();
  return (
    <Screen header={<Header title="Blocked athletes" />}>
      <PagedList
        query={athletes}
        getKey={({ id }) => id}
        renderItem={(athlete) => (
          <ListRow
            leading={<Avatar user={athlete} size={44} />}
            title={athlete.displayName}
            trailing={
              <Button
                isSmall
                variant="secondary"
                label="Unblock"
                aria-label={`Unblock ${athlete.displayName}`}
                onPress={() => unblockAthlete.mutate(athlete.id)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title="Nobody is blocked"
            message="You can block an athlete from the menu on their profile."
          />
        }
      />
    </Screen>
  );
}
