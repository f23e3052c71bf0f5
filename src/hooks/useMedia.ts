import { useMemo } from 'react';
import type { LocalMedia, MediaPickerOptions } from '../gateways/media.gateways';
import { createMediaService, type MediaService } from '../services/media.service';
import { useAccount } from './useAccount';
import { useApiMutation } from './useApi';
import { useAppContext, useGateways, useToast } from './useAppContext';

export function useMediaService(): MediaService {
  const { http } = useAccount();
  const gateways = useGateways();
  return useMemo(() => createMediaService(http, (file) => gateways.createUploadBody(file)), [http, gateways]);
}

/** Returns a function that opens the picker. After a failure it shows a toast and resolves to no files. */
export function useMediaPicker(): (options: MediaPickerOptions) => Promise<LocalMedia[]> {
  const { mediaPicker } = useGateways();
  const showToast = useToast();
  return (options) =>
    mediaPicker.pickMedia(options).catch(() => {
      showToast({ message: "Couldn't open that from your library. Try again.", tone: 'error' });
      return [];
    });
}

/** Uploads a photo as the avatar, or removes the avatar for null. */
export function useSetAvatar() {
  const { session } = useAppContext();
  const media = useMediaService();
  return useApiMutation({
    mutationFn: async (photo: LocalMedia | null) =>
      photo ? media.setAvatar((await media.uploadMedia(photo)).id) : media.deleteAvatar(),
    onSuccess: (profile) => session.saveProfile(profile),
  });
}
