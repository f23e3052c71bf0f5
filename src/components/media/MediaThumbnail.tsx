import { formatDuration, type MediaType } from '@outdo/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useGateways } from '../../hooks/useAppContext';
import { colors, spacing } from '../../theme';
import { Icon, Pill } from '../ui';

interface MediaThumbnailProps {
  type: MediaType;
  uri: string;
  /** Shown until `uri` has loaded, and if it fails to. */
  placeholderUri?: string | null;
  durationS?: number | null;
}

/** Fills its parent with a photo or a video's first frame. */
export function MediaThumbnail({ type, uri, placeholderUri, durationS }: MediaThumbnailProps) {
  const { VideoPlayer } = useGateways();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Icon
        name={type === 'photo' ? 'image-outline' : 'videocam-outline'}
        size={28}
        color={colors.surfaceSelected}
      />
      {type === 'photo' ? (
        <Image
          source={uri}
          placeholder={placeholderUri}
          placeholderContentFit="cover"
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <VideoPlayer uri={uri} label="First frame" mode="poster" style={StyleSheet.absoluteFill} />
          <View style={styles.duration}>
            <Pill
              icon="play"
              variant="dark"
              label={durationS ? formatDuration(Math.max(1, durationS)) : 'Video'}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
  duration: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
