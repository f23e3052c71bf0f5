import { AthleteRow } from '../../components/athletes';
import { Button, EmptyState, Header, IconButton, PagedList, Row, Screen } from '../../components/ui';
import { useApproveFollower, useDeclineFollower, useFollowRequests } from '../../hooks/useFollows';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import type { Athlete } from '../../models/user.model';
import { spacing } from '../../theme';

export function FollowRequestsScreen() {
  const requests = useFollowRequests();
  const approveFollower = useApproveFollower();
  const declineFollower = useDeclineFollower();
  const openAthlete = useOpenAthlete();

  const renderActions = ({ id, displayName }: Athlete) => (
    <Row gap={spacing.sm}>
      <IconButton icon="close" label={`Decline ${displayName}`} onPress={() => declineFollower.mutate(id)} />
      <Button
        isSmall
        label="Approve"
        aria-label={`Approve ${displayName}`}
        isLoading={approveFollower.isPending && approveFollower.variables === id}
        onPress={() => approveFollower.mutate(id)}
      />
    </Row>
  );

  return (
    <Screen header={<Header title="Follow requests" />}>
      <PagedList
        query={requests}
        getKey={({ id }) => id}
        renderItem={(athlete) => (
          <AthleteRow
            athlete={athlete}
            onPress={() => openAthlete(athlete.id)}
            trailing={renderActions(athlete)}
          />
        )}
        empty={
          <EmptyState
            icon="person-add"
            title="No requests waiting"
            message="Unless your default is Public, athletes ask here before they follow you."
          />
        }
      />
    </Screen>
  );
}
