import { useQueryClient } from '@tanstack/react-query';
import { Athlete, type UserSummary } from '../models/user.model';
import { createFollowsService } from '../services/follows.service';
import { useService } from './useAccount';
import { useApiMutation } from './useApi';
import { useConfirmation, useToast } from './useAppContext';
import { usePagedQuery } from './usePagedQuery';

export function useFollowList(userId: string, relation: 'followers' | 'following') {
  const follows = useService(createFollowsService);
  return usePagedQuery(Athlete, {
    queryKey: ['athletes', relation, userId],
    fetchPage: (cursor) => follows.listFollows(userId, relation, cursor),
  });
}

export function useFollowRequests() {
  return usePagedQuery(Athlete, {
    queryKey: ['athletes', 'requests'],
    fetchPage: useService(createFollowsService).listFollowRequests,
  });
}

export function useBlockedAthletes() {
  return usePagedQuery(Athlete, {
    queryKey: ['athletes', 'blocked'],
    fetchPage: useService(createFollowsService).listBlockedUsers,
  });
}

/** Stays pending until the athlete lists have refetched, so that a button can show the change until then. */
export function useSetFollowing() {
  const follows = useService(createFollowsService);
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async ({ userId, isFollowing }: { userId: string; isFollowing: boolean }) => {
      await (isFollowing ? follows.followUser(userId) : follows.unfollowUser(userId));
      await queryClient.invalidateQueries();
    },
    invalidatedKeys: [],
  });
}

export const useApproveFollower = () =>
  useApiMutation({ mutationFn: useService(createFollowsService).approveFollower });
export const useDeclineFollower = () =>
  useApiMutation({ mutationFn: useService(createFollowsService).removeFollower });
export const useUnblockAthlete = () =>
  useApiMutation({ mutationFn: useService(createFollowsService).unblockUser });

/** Returns a function that asks for confirmation, then removes the follower. */
export function useRemoveFollower() {
  const requestConfirmation = useConfirmation();
  const removeFollower = useDeclineFollower();
  return async ({ id, displayName }: UserSummary) => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this follower?',
      message: `${displayName} won't be told, and stops seeing what you share with followers.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeFollower.mutate(id);
  };
}

/** Returns a function that asks for confirmation, then blocks the athlete and calls `onBlocked`. */
export function useBlockAthlete() {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const blockUser = useApiMutation({
    mutationFn: useService(createFollowsService).blockUser,
    onSuccess: () => showToast({ message: 'Blocked. You can undo this in Settings.' }),
  });
  return async ({ id, displayName }: UserSummary, onBlocked?: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: 'Block this athlete?',
      message: `You and ${displayName} won't see each other's profiles, posts or invitations, and can't exchange messages.`,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) blockUser.mutate(id, { onSuccess: onBlocked });
  };
}
