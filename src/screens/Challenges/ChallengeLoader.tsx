import type { ReactElement } from 'react';
import {
  CardsSkeleton,
  getVisibleData,
  Header,
  type QueryState,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/ui';
import type { ChallengeDetail } from '../../models/challenge.model';

interface ChallengeLoaderProps {
  query: QueryState<ChallengeDetail>;
  isModal?: boolean;
  /** Renders the whole screen. */
  children: (challenge: ChallengeDetail) => ReactElement;
}

/** Shows a skeleton or an error, as a screen of its own, until the challenge is there. */
export function ChallengeLoader({ query, isModal, children }: ChallengeLoaderProps) {
  const challenge = getVisibleData(query);
  if (challenge) return children(challenge);
  return (
    <Screen header={<Header isModal={isModal} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<CardsSkeleton heights={[96, 44, 190, 56, 56, 56]} />}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
