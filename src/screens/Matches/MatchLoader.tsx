import type { ReactNode } from 'react';
import { CardsSkeleton, getVisibleData, Header, QueryView, Screen, ScrollContent } from '../../components/ui';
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
  const match = getVisibleData(query);
  if (match) return children(match, query.refetch);
  return (
    <Screen header={<Header isModal={isModal} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<CardsSkeleton heights={[96, 140, 170]} />}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
