import { formatInviteCode, summarizeChallengeRules } from '@outdo/domain';
import { useGateways } from '../../hooks/useAppContext';
import type { ChallengeDetail } from '../../models/challenge.model';

/** Returns a function that opens the share sheet with the invite link. Only a participant has one. */
export function useShareChallenge(challenge: ChallengeDetail): () => void {
  const { share } = useGateways();
  const { title, inviteUrl, inviteCode } = challenge;
  return () => {
    if (!inviteUrl || !inviteCode) return;
    const invitation = `Join me in "${title}" on Outdo (${summarizeChallengeRules(challenge)}).`;
    void share.shareText(`${invitation}\n${inviteUrl}\nOr enter the code ${formatInviteCode(inviteCode)}.`);
  };
}
