import { AthleteRow } from '../../components/athletes';
import { Button, EmptyState, Header, IconButton, PagedList, Row, Screen } from '../../components/ui';
import { useApproveFollower, useDeclineFollower, useFollowRequests } from '../../hooks/useFollows';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import type { Athlete } from '../../models/user.model';
import { colors, spacing } from '../../theme';

export function FollowRequestsScreen() {
  const requests = useFollowRequests();
  const approveFollower = useApproveFollower();
  const declineFollower = useDeclineFollower();
  const openAthlete = useOpenAthlete();
  const isNarrow = useIsNarrowWindow();

  const renderActions = ({ id, displayName }: Athlete) => {
    const approveLabel = `Approve ${displayName}`;
    const isApproving = approveFollower.isPending && approveFollower.variables === id;
    const approveRequest = () => approveFollower.mutate(id);
    return (
      <Row gap={spacing.sm}>
        <IconButton
          icon="close"
          label={`Decline ${displayName}`}
          onPress={() => declineFollower.mutate(id)}
        />
        {isNarrow ? (
          <IconButton
            icon="checkmark"
            label={approveLabel}
            variant="plain"
            color={colors.textOnAccent}
            disabled={isApproving}
            onPress={approveRequest}
            style={{ backgroundColor: colors.accent }}
          />
        ) : (
          <Button
            isSmall
            label="Approve"
            aria-label={approveLabel}
            isLoading={isApproving}
            onPress={approveRequest}
          />
        )}
      </Row>
    );
  };

  return (
    <Screen header={<Header title="Follow requests" />}>
      <PagedList
        query={requests}
        getKey={({ id }) => id}
        renderItem={(athlete) => (
          <AthleteRow
            athlete={athlete}
            isCompact={isNarrow}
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
