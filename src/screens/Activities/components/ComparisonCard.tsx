import { StackActions, useNavigation } from '@react-navigation/native';
import { Icon, ListCard, ListRow } from '../../../components/ui';
import type { Activity, ActivityComparison } from '../../../models/activity.model';
import { colors } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { describeComparison } from './describeComparison';

const TREND_ICONS = {
  faster: { name: 'trending-up', color: colors.success },
  slower: { name: 'trending-down', color: colors.textSecondary },
  equal: { name: 'swap-horizontal', color: colors.textSecondary },
} as const;

const BASIS_LABELS = { sameRoute: 'Same route', similarDistance: 'Similar distance' };

export function ComparisonCard({
  activity,
  comparison,
}: {
  activity: Activity;
  comparison: ActivityComparison;
}) {
  const navigation = useNavigation();
  const { trend, title } = describeComparison(activity, comparison);
  return (
    <ListCard>
      <ListRow
        leading={<Icon {...TREND_ICONS[trend]} size={22} />}
        title={title}
        subtitle={`${BASIS_LABELS[comparison.basis]}, ${formatDate(new Date(comparison.startedAt))}`}
        onPress={() =>
          navigation.dispatch(StackActions.push('ActivityDetail', { activityId: comparison.activityId }))
        }
      />
    </ListCard>
  );
}
