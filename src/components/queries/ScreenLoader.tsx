import type { ReactNode } from 'react';
import {
  CardsSkeleton,
  getVisibleData,
  Header,
  type QueryState,
  QueryView,
  Screen,
  ScrollContent,
} from '../ui';

export interface ScreenLoaderProps<Data> {
  query: QueryState<Data>;
  skeletonHeights: number[];
  isModal?: boolean;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error, as a screen of its own, until the query has data. */
export function ScreenLoader<Data>({ query, skeletonHeights, isModal, children }: ScreenLoaderProps<Data>) {
  const data = getVisibleData(query);
  if (data) return children(data);
  return (
    <Screen header={<Header isModal={isModal} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<CardsSkeleton heights={skeletonHeights} />}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
