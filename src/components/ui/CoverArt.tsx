import type { Sport } from '@outdo/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, sportThemes, withOpacity } from '../../theme';
import { coverMotifs } from '../../theme/coverMotifs';

interface CoverArtProps {
  sport: Sport;
  /** The colour behind the art, into which it fades at the bottom. */
  fadeColor?: string;
  /** Without it, the art fills its parent. */
  height?: number;
}

/** A sport's line art over its gradient, drawn behind its siblings. */
export const CoverArt = memo(function CoverArt({ sport, fadeColor = colors.surface, height }: CoverArtProps) {
  const glowId = `glow${useId().replace(/\W/g, '')}`;
  const { color, coverColor } = sportThemes[sport];
  const { path, emphasisPath, transform } = coverMotifs[sport];
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: coverColor }, height ? { height } : { bottom: 0 }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMaxYMin slice">
        <Defs>
          <RadialGradient id={glowId} cx={390} cy={0} r={230} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={0.5} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={390} height={260} fill={`url(#${glowId})`} />
        <Path
          d={path}
          transform={transform}
          fill="none"
          stroke={color}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
        {emphasisPath ? (
          <Path d={emphasisPath} transform={transform} stroke={color} strokeOpacity={0.6} strokeWidth={4} />
        ) : null}
      </Svg>
      <LinearGradient
        colors={[coverColor, withOpacity(coverColor, 0)]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[withOpacity(fadeColor, 0), withOpacity(fadeColor, 0.55), fadeColor]}
        locations={[0.1, 0.55, 0.98]}
        style={[StyleSheet.absoluteFill, { bottom: -1 }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
});
