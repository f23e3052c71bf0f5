import { getFirstName, SKIP_DURATION_DAYS } from '@outdo/domain';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '../../../components/ui';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { heights, spacing } from '../../../theme';
import type { Dismissal } from '../useSuggestionQueue';

interface UndoBarProps {
  dismissal: Dismissal | undefined;
  /** Fills the bar until there is something to undo, so that the buttons above it do not move. */
  hasSwipeHint: boolean;
  onUndo: () => void;
}

export function UndoBar({ dismissal, hasSwipeHint, onUndo }: UndoBarProps) {
  const isShortScreen = useScreenSize().isShort;
  if (!dismissal) {
    if (!hasSwipeHint) return null;
    if (isShortScreen) return <View style={{ height: spacing.lg }} />;
    return (
      <Row justify="center" style={styles.bar}>
        <Text variant="secondary">Swipe left to skip, right to invite</Text>
      </Row>
    );
  }
  const firstName = getFirstName(dismissal.suggestion.user.displayName);
  return (
    <Row justify="space-between" style={[styles.bar, { paddingRight: 2 }]}>
      <Text variant="secondary" numberOfLines={1} role="status">
        {dismissal.action === 'skip'
          ? `Skipped ${firstName} for ${SKIP_DURATION_DAYS} days`
          : `Last card: ${firstName}`}
      </Text>
      <Button
        label={dismissal.action === 'skip' ? 'Undo' : 'Show again'}
        icon="arrow-undo"
        variant="text"
        isSmall
        onPress={onUndo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: heights.touchTarget, marginBottom: spacing.sm, paddingHorizontal: spacing.gutter },
});
