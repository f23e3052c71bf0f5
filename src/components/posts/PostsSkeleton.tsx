import { spacing } from '../../theme';
import { Card, Column, Row, Skeleton, SkeletonBlock } from '../ui';

export function PostsSkeleton({ postCount = 2 }: { postCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} gap={spacing.lg}>
          <Row gap={spacing.md}>
            <SkeletonBlock width={40} height={40} />
            <Column flex={1} gap={spacing.sm}>
              <SkeletonBlock width="45%" height={13} />
              <SkeletonBlock width="30%" height={10} />
            </Column>
          </Row>
          <SkeletonBlock width="75%" height={13} />
          <SkeletonBlock height={130} />
          <SkeletonBlock width="35%" height={18} />
        </Card>
      ))}
    </Skeleton>
  );
}
