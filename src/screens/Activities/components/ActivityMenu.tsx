import { MIN_SEGMENT_DISTANCE_M } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { type MenuItem, MenuSheet } from '../../../components/ui';
import { useDeleteActivity } from '../../../hooks/useActivities';
import { useConfirmation, useToast } from '../../../hooks/useAppContext';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import type { Activity } from '../../../models/activity.model';

interface ActivityMenuProps {
  activity: Activity;
  isOwn: boolean;
  isOpen: boolean;
  onClose: () => void;
  onReport: () => void;
}

export function ActivityMenu({ activity, isOwn, isOpen, onClose, onReport }: ActivityMenuProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const openAthlete = useOpenAthlete();
  const deletion = useDeleteActivity();
  const { id: activityId, sport } = activity;

  const deleteActivity = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${sport}?`,
      message: "It leaves your stats, challenges and leaderboards, and can't be brought back.",
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(activityId, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ message: 'Activity deleted' });
      },
    });
  };

  const ownItems: (MenuItem | false)[] = [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('ActivityForm', { activityId }),
    },
    activity.visibility !== 'private' && {
      label: 'Post to feed',
      icon: 'newspaper-outline',
      onPress: () => navigation.navigate('PostComposer', { activityId }),
    },
    activity.distanceM > MIN_SEGMENT_DISTANCE_M && {
      label: 'Create a route',
      icon: 'cut-outline',
      onPress: () => navigation.navigate('SegmentForm', { activityId }),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => void deleteActivity() },
  ];
  const otherItems: MenuItem[] = [
    { label: 'View profile', icon: 'person-outline', onPress: () => openAthlete(activity.userId) },
    { label: 'Report', icon: 'flag-outline', isDestructive: true, onPress: onReport },
  ];
  return (
    <MenuSheet
      title={activity.title}
      isOpen={isOpen}
      onClose={onClose}
      items={isOwn ? ownItems : otherItems}
    />
  );
}
