import { formatOrdinal } from '@outdo/domain';
import type { ChallengeDetail } from '../../models/challenge.model';

export function describeWinners({ winners, winnerCount, isWinner, viewerEntry }: ChallengeDetail): string {
  if (isWinner) return winnerCount > 1 ? 'You share the win' : 'You won';
  // A ranked entry without a winner means that the winner has deleted their account.
  if (winnerCount === 0) return viewerEntry?.rank ? 'A former athlete won' : 'No winner';
  if (winnerCount > 1) return `${winnerCount} athletes share the win`;
  return `${winners[0]?.displayName ?? 'A hidden athlete'} won`;
}

/** The viewer's own finish, or the winner for a viewer without a rank. */
export function describeOwnResult(challenge: ChallengeDetail): string {
  const rank = challenge.viewerEntry?.rank;
  return rank && !challenge.isWinner ? `You finished ${formatOrdinal(rank)}` : describeWinners(challenge);
}
