import { Card, EmptyState } from '../../../components/ui';
import type { AthleteProfile } from '../../../models/user.model';
import { colors } from '../../../theme';

export function HiddenRecords({ athlete: { firstName, followState } }: { athlete: AthleteProfile }) {
  const message = {
    none: `Ask to follow ${firstName} to see what they share with followers.`,
    requested: `${firstName} hasn't approved your follow request yet.`,
    following: `${firstName} keeps results and badges private.`,
  }[followState];
  return (
    <Card padding={0}>
      <EmptyState
        isCompact
        icon="lock-closed"
        color={colors.textSecondary}
        title="These records aren't public"
        message={message}
      />
    </Card>
  );
}
