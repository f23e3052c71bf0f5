import { useWindowDimensions } from 'react-native';

/** Below this height, a full-size suggestion card does not fit above its buttons. */
const MIN_TALL_SCREEN_HEIGHT = 780;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
