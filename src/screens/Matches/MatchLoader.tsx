import type { ReactNode } from 'react';
import { ScreenLoader } from '../../components/queries/ScreenLoader';
import { useMatch } from '../../hooks/useMatches';
import type { Match } from '../../models/match.model';

interface MatchLoaderProps {
  matchId: string;
  isModal?: boolean;
  children: (match: Match, refetch: () => Promise<unknown>) => ReactNode;
}

/** Shows a screen with a skeleton or an error until the match has loaded. */
export function MatchLoader({ matchId, isModal, children }: MatchLoaderProps) {
  const query = useMatch(matchId);
  return (
    <ScreenLoader query={query} skeletonHeights={[96, 140, 170]} isModal={isModal}>
      {(match) => children(match, query.refetch)}
    </ScreenLoader>
  );
}
