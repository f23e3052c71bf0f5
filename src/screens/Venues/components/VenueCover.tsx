import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverArt } from '../../../components/ui';
import type { Venue } from '../../../models/venue.model';
import { colors } from '../../../theme';
import { PhotoCover } from './PhotoCover';
import { getMainSport } from './venueSports';

const COVER_HEIGHT = 330;
const FADE_DISTANCE = 200;

/** The first photo or the cover art, behind the top of the screen. It fades as the content scrolls over it. */
export function VenueCover({ venue, scrollOffset }: { venue: Venue; scrollOffset: SharedValue<number> }) {
  const height = useSafeAreaInsets().top + COVER_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));
  const [photo] = venue.photos;
  return (
    <Animated.View style={[styles.frame, { height }, fadeStyle]}>
      {photo ? (
        <PhotoCover uri={photo.url} height={height} fadeColor={colors.background} />
      ) : (
        <CoverArt sport={getMainSport(venue)} fadeColor={colors.background} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
