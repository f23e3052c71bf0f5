import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useAppContext';
import { useSetFollowing } from '../../hooks/useFollows';
import type { Athlete } from '../../models/user.model';
import { Button } from '../ui';

const LABELS = { none: 'Follow', requested: 'Requested', following: 'Following' };

interface FollowButtonProps {
  athlete: Pick<Athlete, 'id' | 'displayName' | 'followState'>;
  flex?: number;
}

/** Shows the change at once, and returns to the stored state if the request fails. */
export function FollowButton({ athlete, flex }: FollowButtonProps) {
  const setFollowing = useSetFollowing();
  const requestConfirmation = useConfirmation();
  if (athlete.id === useAccount().userId) return null;

  // A recycled list row can show another athlete than the pending request's.
  const pendingChange =
    setFollowing.isPending && setFollowing.variables.userId === athlete.id
      ? setFollowing.variables
      : undefined;
  const pendingState = pendingChange && (pendingChange.isFollowing ? 'following' : 'none');
  const followState = pendingState ?? athlete.followState;

  // In a list, a column of primary buttons would outweigh the names.
  const followVariant = flex ? 'primary' : 'tinted';

  const toggleFollow = async () => {
    if (followState === 'following') {
      const isConfirmed = await requestConfirmation({
        title: 'Unfollow?',
        message: `Posts by ${athlete.displayName} leave your feed.`,
        confirmLabel: 'Unfollow',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    setFollowing.mutate({ userId: athlete.id, isFollowing: followState === 'none' });
  };

  return (
    <Button
      isSmall
      flex={flex}
      label={LABELS[followState]}
      aria-label={`${LABELS[followState]} ${athlete.displayName}`}
      variant={followState === 'none' ? followVariant : 'secondary'}
      onPress={toggleFollow}
      style={{ minWidth: 98 }}
    />
  );
}
