import { ScreenLoader, type ScreenLoaderProps } from '../../components/queries/ScreenLoader';
import type { ChallengeDetail } from '../../models/challenge.model';

export function ChallengeLoader(props: Omit<ScreenLoaderProps<ChallengeDetail>, 'skeletonHeights'>) {
  return <ScreenLoader {...props} skeletonHeights={[96, 44, 190, 56, 56, 56]} />;
}
