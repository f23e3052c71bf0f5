import type { MatchResult } from '@outdo/domain';

import { getDifferenceColor, ResultBadge } from '../../../components/opponents';
import { Column, ListRow, Text } from '../../../components/ui';
import { useOpenMatch } from '../../../hooks/useOpenMatch';
import type { RatingChange } from '../../../models/rating.model';
import { formatDay } from '../../../utils/dates';

const RESULT_PHRASES: Record<MatchResult, string> = { win: 'Beat', draw: 'Drew with', loss: 'Lost to' };

export function formatDifference(difference: number): string {
  return difference < 0 ? `−${-difference}` : `+${difference}`;
}

/** "Beat Sara Melo", or "Lost to Rui Costa's team". */
export function describeRatedMatch({ match }: RatingChange): string {
  if (!match) return 'Private match';
  const name = match.opponents[0]?.displayName ?? 'a former athlete';
  return `${RESULT_PHRASES[match.result]} ${match.opponents.length > 1 ? `${name}'s team` : name}`;
}

export function RatingChangeRow({ change }: { change: RatingChange }) {
  const openMatch = useOpenMatch();
  const { match, difference } = change;
  return (
    <ListRow
      leading={match && <ResultBadge result={match.result} size={30} />}
      icon={match ? undefined : 'lock-closed-outline'}
      title={describeRatedMatch(change)}
      subtitle={formatDay(change.playedAt)}
      onPress={match ? () => openMatch(match.id) : undefined}
      trailing={
        <Column align="flex-end">
          <Text variant="numeral" color={getDifferenceColor(difference)}>
            {formatDifference(difference)}
          </Text>
          <Text variant="secondary">{change.ratingAfter}</Text>
        </Column>
      }
    />
  );
}
