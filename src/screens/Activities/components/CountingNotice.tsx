import { useNavigation } from '@react-navigation/native';
import { VISIBILITY_OPTIONS } from '../../../components/profile/VisibilityPicker';
import { Button, Notice } from '../../../components/ui';
import type { Activity } from '../../../models/activity.model';
import { colors } from '../../../theme';

const VISIBILITY_MESSAGES = {
  followers: 'For followers, so it counts in invite-only challenges but not on public leaderboards.',
  private: "Private, so it doesn't count in challenges, rankings or route leaderboards.",
};

/** Tells the owner why an activity does not count everywhere. */
export function CountingNotice({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const { sport, visibility, exclusionReason } = activity;
  const editButton = (
    <Button
      label="Edit"
      variant="secondary"
      isSmall
      onPress={() => navigation.navigate('ActivityForm', { activityId: activity.id })}
    />
  );

  if (exclusionReason === 'tooFast') {
    const hint = sport === 'run' ? ' If it was a ride, change the sport.' : '';
    return (
      <Notice
        icon="speedometer-outline"
        color={colors.warning}
        message={`Part of this is too fast for a ${sport}, so it doesn't count in challenges, rankings or badges.${hint}`}
        action={sport === 'run' && editButton}
      />
    );
  }
  if (exclusionReason === 'duplicate') {
    return (
      <Notice
        icon="copy-outline"
        color={colors.warning}
        message="You recorded this twice. The other recording counts, so this one doesn't."
      />
    );
  }
  if (visibility === 'public') return null;
  return (
    <Notice
      icon={VISIBILITY_OPTIONS[visibility].icon}
      message={VISIBILITY_MESSAGES[visibility]}
      action={editButton}
    />
  );
}
