import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ClipFormat } from '../../../clipRenderer/protocol';
import { Button, Pill, ProgressBar, Text } from '../../../components/ui';
import type { LocalMedia } from '../../../gateways/media.gateways';
import { useGateways, useToast } from '../../../hooks/useAppContext';
import { colors, spacing, withOpacity } from '../../../theme';

const createShade = (opacity: number) => withOpacity(colors.background, opacity);

export function LoadingOverlay({ message }: { message: string }) {
  return (
    <View style={[styles.fill, styles.center, { backgroundColor: createShade(0.55) }]}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="secondaryStrong" color={colors.text} align="center">
        {message}
      </Text>
    </View>
  );
}

export function CrashOverlay({ onReload }: { onReload: () => void }) {
  return (
    <View style={[styles.fill, styles.center, { backgroundColor: createShade(0.8) }]}>
      <Text variant="bodyStrong" align="center">
        The 3D view stopped
      </Text>
      <Button label="Reload" variant="secondary" isSmall onPress={onReload} />
    </View>
  );
}

export function ExportOverlay({ format, fraction }: { format: ClipFormat; fraction: number }) {
  return (
    <LinearGradient
      colors={[createShade(0.35), createShade(0.82), createShade(0.5)]}
      style={[styles.fill, styles.center]}
    >
      <Text variant="hero">{Math.round(fraction * 100)}%</Text>
      <ProgressBar fraction={fraction} label="Export" />
      <Text variant="bodyStrong" align="center">
        Making your {format}
      </Text>
      <Text variant="secondary" color={colors.text} align="center">
        Keep Outdo open
      </Text>
    </LinearGradient>
  );
}

/** Plays an exported video. An exported photo equals the preview, which stays visible. */
export function ResultOverlay({
  media,
  isSaved,
  isVisible,
}: {
  media: LocalMedia;
  isSaved: boolean;
  isVisible: boolean;
}) {
  const { VideoPlayer } = useGateways();
  const showToast = useToast();
  return (
    <>
      {media.type === 'video' && isVisible && (
        <VideoPlayer
          uri={media.uri}
          label="Your 3D clip"
          style={styles.fill}
          onError={() =>
            showToast({ message: "Couldn't play the video here. You can still share it.", tone: 'error' })
          }
        />
      )}
      <LinearGradient colors={[createShade(0.45), createShade(0)]} style={styles.status}>
        <View>
          <Pill label={isSaved ? 'Saved' : 'Ready'} icon="checkmark" color={colors.success} variant="solid" />
        </View>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  center: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  status: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 64,
    padding: spacing.md,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});
