import { render } from '@testing-library/react-native';
import type { VideoPlayerProps } from '../gateways/media.gateways';
import { NativeVideoPlayer } from './NativeVideoPlayer';

type StatusListener = (event: { status: string }) => void;

const createPlayer = () => ({
  muted: false,
  play: jest.fn(),
  addListener: jest.fn((_eventName: string, _listener: StatusListener) => ({ remove: jest.fn() })),
});
let mockPlayer = createPlayer();

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: (_uri: string, setUpPlayer: (player: object) => void) => {
    setUpPlayer(mockPlayer);
    return mockPlayer;
  },
}));

function renderPlayer(props: Partial<VideoPlayerProps>) {
  mockPlayer = createPlayer();
  render(<NativeVideoPlayer uri="file:///video.mp4" label="Video" {...props} />);
  return mockPlayer;
}

it('plays with sound by default', () => {
  const player = renderPlayer({});

  expect(player.play).toHaveBeenCalled();
  expect(player.muted).toBe(false);
});

it('leaves a poster paused', () => {
  expect(renderPlayer({ mode: 'poster' }).play).not.toHaveBeenCalled();
});

it('reports a video that fails to load', () => {
  const onError = jest.fn();
  const [, emitStatus] = renderPlayer({ onError }).addListener.mock.calls[0] ?? [];

  emitStatus?.({ status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});
