import { useToast } from '../../hooks/useAppContext';
import { useMatchMutation } from '../../hooks/useMatches';
import type { Match } from '../../models/match.model';
import { formatMatchDate } from '../../utils/matchText';
import { Button } from '../ui';

export function AcceptInvitationButton({ match }: { match: Match }) {
  const showToast = useToast();
  const accept = useMatchMutation((matches) => matches.acceptInvitation(match.id), {
    onSuccess: () =>
      showToast({ message: `You're on: ${formatMatchDate(match.scheduledAt)}`, tone: 'success' }),
  });
  return <Button label="Accept" isSmall isLoading={accept.isPending} onPress={() => accept.mutate()} />;
}
