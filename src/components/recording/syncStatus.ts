import type { QueuedActivity, Refusal } from '../../store/uploadQueue.store';
import { colors } from '../../theme';
import type { IconName } from '../ui';

export const SYNC_PILLS: Record<
  QueuedActivity['syncState'],
  { label: string; icon: IconName; color: string }
> = {
  local: { label: 'Waiting to sync', icon: 'cloud-offline-outline', color: colors.warning },
  uploading: { label: 'Syncing', icon: 'cloud-upload-outline', color: colors.warning },
  synced: { label: 'Synced', icon: 'cloud-done-outline', color: colors.success },
  refused: { label: "Couldn't sync", icon: 'alert-circle-outline', color: colors.error },
};

export function describeRefusal({ code, fieldNames }: Refusal): string {
  if (code === 'payload_too_large') return "It's too long to upload.";
  if (code === 'points_in_future')
    return "Its time is in the future. Check your phone's clock, then try again.";
  if (fieldNames.some((name) => /^(points|pauses)/.test(name))) return "Its GPS track wasn't accepted.";
  return "Outdo didn't accept it. Update the app, then try again.";
}
