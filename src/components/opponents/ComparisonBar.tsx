import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Row } from '../ui';

/** Splits a bar between the viewer and an opponent. `viewerFraction` is from 0 to 1. */
export function ComparisonBar({ viewerFraction }: { viewerFraction: number }) {
  return (
    <Row gap={3} aria-hidden>
      <View style={[styles.part, { flex: viewerFraction, backgroundColor: colors.accent }]} />
      <View style={[styles.part, { flex: 1 - viewerFraction, backgroundColor: colors.opponent }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { height: 8, borderRadius: radii.full },
});
