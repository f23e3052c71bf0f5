import { useWindowDimensions } from 'react-native';

/** Below this height, a full-size suggestion card does not fit above its buttons. */
const MIN_TALL_SCREEN_HEIGHT = 780;
/** Below this width, the chips and the buttons need shorter labels to fit on one line. */
const MIN_WIDE_SCREEN_WIDTH = 375;

/** Larger text counts as a smaller screen. */
export function useScreenSize(): { isShort: boolean; isNarrow: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height / fontScale < MIN_TALL_SCREEN_HEIGHT,
    isNarrow: width / fontScale < MIN_WIDE_SCREEN_WIDTH,
  };
}
