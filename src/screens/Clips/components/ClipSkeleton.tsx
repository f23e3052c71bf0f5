import { useWindowDimensions } from 'react-native';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../../clipRenderer/projection';
import { Column, Gutter, Skeleton, SkeletonBlock } from '../../../components/ui';
import { heights, radii } from '../../../theme';

const PREVIEW_SHARE_OF_WINDOW = 0.58;

export function ClipSkeleton() {
  const height = useWindowDimensions().height * PREVIEW_SHARE_OF_WINDOW;
  return (
    <Gutter>
      <Skeleton>
        <Column align="center">
          <SkeletonBlock height={height} width={(height * FRAME_WIDTH) / FRAME_HEIGHT} />
        </Column>
        <SkeletonBlock height={heights.touchTarget} radius={radii.control} />
        <SkeletonBlock height={heights.chip} />
      </Skeleton>
    </Gutter>
  );
}
