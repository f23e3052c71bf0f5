import { formatDuration, formatKilometres } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLiveMetrics, useRecordingState } from '../../hooks/useRecording';
import type { Recording, RecordingStatus } from '../../store/recording/Recording';
import { colors, heights, radii, spacing } from '../../theme';
import { Icon, SportIcon, Stat, Text, Touchable } from '../ui';

const STATUS_LABELS: Record<RecordingStatus, string> = {
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Not saved yet',
};

/** Sits above the tab bar while a recording is minimised, and leads back to it. */
export function ActiveRecordingBar() {
  const { status, recording } = useRecordingState();
  return recording && <RecordingBar key={recording.id} recording={recording} status={status} />;
}

function RecordingBar({ recording, status }: { recording: Recording; status: RecordingStatus }) {
  const navigation = useNavigation();
  const { track, timerS } = useLiveMetrics(recording);
  const label = status === 'recording' && track.isAutoPaused ? 'Auto-paused' : STATUS_LABELS[status];
  const color = status === 'recording' ? colors.accent : colors.warning;
  const backgroundColor = status === 'recording' ? colors.accentSurface : colors.warningSurface;
  return (
    <Touchable
      aria-label={`${label}. Back to your ${recording.sport}`}
      onPress={() => navigation.navigate('Record')}
      style={[styles.bar, { borderColor: color, backgroundColor }]}
    >
      <SportIcon sport={recording.sport} color={color} />
      <Text variant="secondaryStrong" color={color} numberOfLines={1} style={{ flex: 1 }}>
        {label}
      </Text>
      <Stat variant="cardTitleSmall" value={formatKilometres(track.metrics.distanceM, 2)} unit="km" />
      <Stat variant="cardTitleSmall" value={formatDuration(timerS)} />
      <Icon name="chevron-up" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: heights.touchTarget + spacing.xs,
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
