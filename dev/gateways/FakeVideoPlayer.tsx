import { Platform, View } from 'react-native';
import type { VideoPlayerProps } from '../../src/gateways/media.gateways';

/** The browser's video element; under Jest, a labelled empty view. */
export function FakeVideoPlayer({ uri, label, mode = 'player', style, onError }: VideoPlayerProps) {
  if (Platform.OS !== 'web') return <View aria-label={label} style={style} />;
  const isPoster = mode === 'poster';
  return (
    <View style={[style, { pointerEvents: isPoster ? 'none' : 'auto' }]}>
      <video
        src={uri}
        aria-label={label}
        controls={!isPoster}
        autoPlay={!isPoster}
        muted
        loop
        onError={onError}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: isPoster ? 'cover' : 'contain',
        }}
      />
    </View>
  );
}
