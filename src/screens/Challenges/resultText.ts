import { formatOrdinal } from '@outdo/domain';
import type { ChallengeDetail } from '../../models/challenge.model';

export function describeWinners({ winners, winnerCount, isWinner }: ChallengeDetail): string {
  if (isWinner) return winnerCount > 1 ? 'You share the win' : 'You won';
  if (winnerCount === 0) return 'Nobody got on the board';
  if (winnerCount > 1) return `${winnerCount} athletes share the win`;
  return `${winners[0]?.displayName ?? 'A hidden athlete'} won`;
}

/** The viewer's own finish, or the winner for a viewer without a rank. */
export function describeOwnResult(challenge: ChallengeDetail): string {
  const rank = challenge.viewerEntry?.rank;
  return rank && !challenge.isWinner ? `You finished ${formatOrdinal(rank)}` : describeWinners(challenge);
}
