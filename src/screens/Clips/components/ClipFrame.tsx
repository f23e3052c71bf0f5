import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../../clipRenderer/projection';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors, radii } from '../../../theme';

/** The largest frame of the clip's shape that fits the free space. */
export function ClipFrame({ children }: PropsWithChildren) {
  const [space, handleLayout] = useLayoutSize();
  const width = Math.floor(Math.min(space.width, (space.height * FRAME_WIDTH) / FRAME_HEIGHT));
  return (
    <Space onLayout={handleLayout}>
      <Frame style={{ width, height: (width * FRAME_HEIGHT) / FRAME_WIDTH }}>{children}</Frame>
    </Space>
  );
}

const Space = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const Frame = styled.View`
  position: absolute;
  overflow: hidden;
  border-radius: ${radii.card}px;
  border: 1px solid ${colors.border};
  background-color: ${colors.surface};
`;
