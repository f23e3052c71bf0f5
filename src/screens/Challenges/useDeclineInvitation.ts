import { useConfirmation } from '../../hooks/useAppContext';
import { useDeclineChallenge } from '../../hooks/useChallengeActions';
import type { Challenge } from '../../models/challenge.model';

/** Returns a function that asks first, and resolves to whether the athlete chose to decline. */
export function useDeclineInvitation({ id, title, access }: Challenge): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const decline = useDeclineChallenge(id);
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Decline this challenge?',
      message:
        access === 'invite'
          ? `To join ${title} later, you need its code or a new invitation.`
          : `${title} is open to everyone, so you can still join later.`,
      confirmLabel: 'Yes, decline',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (isConfirmed) decline.mutate();
    return isConfirmed;
  };
}
