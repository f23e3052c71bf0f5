import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { withOpacity } from '../../../theme';

interface PhotoCoverProps {
  uri: string;
  height: number;
  /** The colour behind the photo, into which it fades at the bottom. */
  fadeColor: string;
}

/** A photo in the position of `CoverArt`, darkened so that text over it stays readable. */
export function PhotoCover({ uri, height, fadeColor }: PhotoCoverProps) {
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Image source={uri} recyclingKey={uri} alt="" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[withOpacity(fadeColor, 0.35), withOpacity(fadeColor, 0.72), fadeColor]}
        locations={[0.15, 0.6, 0.98]}
        style={[StyleSheet.absoluteFill, { bottom: -1 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
