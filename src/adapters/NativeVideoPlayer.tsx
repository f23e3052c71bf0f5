import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { VideoPlayerProps } from '../gateways/media.gateways';

export function NativeVideoPlayer({ uri, label, mode = 'player', style, onError }: VideoPlayerProps) {
  const isPoster = mode === 'poster';
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = isPoster;
    if (isPoster) newPlayer.bufferOptions = { preferredForwardBufferDuration: 1 };
    else newPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  return (
    <VideoView
      player={player}
      accessibilityLabel={label}
      nativeControls={!isPoster}
      contentFit={isPoster ? 'cover' : 'contain'}
      // Android's default surface ignores the rounded corners of a card.
      surfaceType={isPoster ? 'textureView' : 'surfaceView'}
      fullscreenOptions={{ enable: false }}
      allowsVideoFrameAnalysis={false}
      pointerEvents={isPoster ? 'none' : 'auto'}
      style={style}
    />
  );
}
