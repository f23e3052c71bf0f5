import {
  formatCount,
  formatDistance,
  formatKilometres,
  formatOrdinal,
  MATCH_RESULT_POINTS,
  type RankingMetric,
  type Sport,
} from '@outdo/domain';
import type { LeaderboardEntry, ViewerEntry } from '../../models/leaderboard.model';

interface RankingText {
  formatValue: (value: number) => { value: string; unit: string };
  describeEntry: (entry: LeaderboardEntry) => string;
  describeGap: (nextRank: NonNullable<ViewerEntry['nextRank']>, rivalName: string) => string;
}

const POINTS_TEXT: RankingText = {
  formatValue: (points) => ({ value: String(points), unit: points === 1 ? 'pt' : 'pts' }),
  describeEntry: ({ sourceCount, winCount }) => `${sourceCount} played · ${winCount} won`,
  describeGap: ({ gap, rank }) => {
    const winCount = Math.ceil(gap / MATCH_RESULT_POINTS.win);
    return `${winCount === 1 ? 'One win' : `${winCount} wins`} from ${formatOrdinal(rank)}`;
  },
};

function getCurrentSeasonText(metric: RankingMetric, sport: Sport): RankingText {
  if (metric === 'points') return POINTS_TEXT;
  return {
    formatValue: (distanceM) => ({ value: formatKilometres(distanceM), unit: 'km' }),
    describeEntry: ({ sourceCount }) => formatCount(sourceCount, sport),
    describeGap: ({ gap }, rivalName) => `${formatDistance(gap)} to pass ${rivalName}`,
  };
}

export function getRankingText(metric: RankingMetric, sport: Sport, isSeasonOver: boolean): RankingText {
  const text = getCurrentSeasonText(metric, sport);
  if (!isSeasonOver) return text;
  const formatGap = (gap: number) => (metric === 'points' ? formatCount(gap, 'point') : formatDistance(gap));
  return { ...text, describeGap: ({ gap, rank }) => `${formatGap(gap)} behind ${formatOrdinal(rank)}` };
}
