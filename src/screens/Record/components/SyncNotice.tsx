import { describeRefusal } from '../../../components/recording/syncStatus';
import { Notice } from '../../../components/ui';
import type { QueuedActivity } from '../../../store/uploadQueue.store';
import { colors } from '../../../theme';

/** Says what happens next to an activity that the server does not have. */
export function SyncNotice({ activity }: { activity: QueuedActivity }) {
  if (activity.syncState === 'refused') {
    const message = `${describeRefusal(activity.refusal)} It stays on this phone.`;
    return <Notice icon="alert-circle" color={colors.error} message={message} />;
  }
  return (
    <Notice
      icon="phone-portrait-outline"
      message="It's safe on this phone and syncs by itself. Challenges and rankings update once it has."
    />
  );
}
