import { Column, Skeleton, SkeletonBlock } from '../../../components/ui';
import { spacing } from '../../../theme';

const BUBBLE_WIDTHS = [190, 140, 230, 170, 110];

export function ThreadSkeleton() {
  return (
    <Column flex={1} justify="flex-end" style={{ padding: spacing.gutter }}>
      <Skeleton>
        {BUBBLE_WIDTHS.map((width, index) => (
          <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
            <SkeletonBlock width={width} height={40} />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}
