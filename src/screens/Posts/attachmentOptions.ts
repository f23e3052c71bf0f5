import type { AttachmentType } from '@outdo/domain';
import type { IconName } from '../../components/ui';

export const ATTACHMENT_OPTIONS: Record<
  AttachmentType,
  { label: string; actionLabel: string; icon: IconName }
> = {
  activity: { label: 'Activity', actionLabel: 'Attach an activity', icon: 'pulse' },
  match: { label: 'Result', actionLabel: 'Attach a result', icon: 'tennisball-outline' },
  challenge: { label: 'Challenge', actionLabel: 'Attach a challenge', icon: 'trophy-outline' },
};
