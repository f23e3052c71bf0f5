import { skipToken, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiSchemas } from '../services/api.types';
import { createPlayingProfileService } from '../services/playingProfile.service';
import { isFreeAt, listNextFreeTimes } from '../utils/availability';
import { useCurrentUser, useService } from './useAccount';
import { useApiMutation, useScreenQuery } from './useApi';

const PLAYING_PROFILE_KEY = ['playingProfile'];

export function usePlayingProfile() {
  const { getProfile } = useService(createPlayingProfileService);
  return useScreenQuery({ queryKey: PLAYING_PROFILE_KEY, queryFn: getProfile });
}

export function useUpdatePlayingProfile() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: useService(createPlayingProfileService).updateProfile,
    onSuccess: (profile) => void queryClient.setQueryData(PLAYING_PROFILE_KEY, profile),
  });
}

/** `data` lists the coming week's times at which both athletes are free, earliest first. It can be empty. */
export function useSharedFreeTimes(userId: string | undefined) {
  const { getSharedAvailability } = useService(createPlayingProfileService);
  const timeZone = useCurrentUser().city?.timeZone;
  const select = useCallback(
    ({ sharedAvailabilityMask }: ApiSchemas['SharedAvailability']) =>
      listNextFreeTimes(sharedAvailabilityMask, new Date(), timeZone),
    [timeZone],
  );
  return useScreenQuery({
    queryKey: ['sharedAvailability', userId],
    queryFn: userId ? () => getSharedAvailability(userId) : skipToken,
    select,
  });
}

/** Returns a test of a date against the own weekly availability. It is false until that has loaded. */
export function useIsFreeAt(): (date: Date) => boolean {
  const availabilityMask = usePlayingProfile().data?.availabilityMask ?? 0;
  const timeZone = useCurrentUser().city?.timeZone;
  return (date) => isFreeAt(availabilityMask, date, timeZone);
}
