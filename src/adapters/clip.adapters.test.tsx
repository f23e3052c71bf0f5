import { fireEvent, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { clipAdapters } from './clip.adapters';

const mockRequestPermissions = jest.fn<Promise<{ granted: boolean }>, unknown[]>();
const mockCreateAsset = jest.fn<void, [string]>();
const mockWrite = jest.fn();

jest.mock('../clipRenderer/clipPage.generated.html', () => 1, { virtual: true });
jest.mock('./GoogleGroundCapture', () => ({}));
jest.mock('./GoogleMapView', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: () => Promise.resolve({ localUri: 'file:///page.html' }) }) },
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: (...values: unknown[]) => mockRequestPermissions(...values),
  Asset: { create: (uri: string) => mockCreateAsset(uri) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return { uri, create: () => undefined, write: mockWrite, text: () => Promise.resolve(`text of ${uri}`) };
  },
}));
jest.mock('react-native-webview', () => ({
  WebView: jest.requireActual<{ View: unknown }>('react-native').View,
}));

const { ClipRendererView, gallery } = clipAdapters;
const VIDEO = { uri: 'file:///cache/clip.mp4', type: 'video', mimeType: 'video/mp4' } as const;

async function renderWebView({ isExporting = false } = {}) {
  const onEvent = jest.fn();
  render(<ClipRendererView ref={null} isExporting={isExporting} onEvent={onEvent} />);
  return { onEvent, webView: await screen.findByTestId('clip-web-view') };
}

beforeEach(() => jest.clearAllMocks());

it('offers no map imagery in a build without a key', () => {
  expect(clipAdapters.GroundCapture).toBeNull();
});

it('appends the chunks to one file in the cache', async () => {
  const uri = await clipAdapters.writeClipFile(['AAAA', 'BBBB'], 'video');

  expect(uri).toBe('file:///cache/outdo-id.mp4');
  expect(mockWrite.mock.calls).toEqual(
    ['AAAA', 'BBBB'].map((chunk) => [chunk, { encoding: 'base64', append: true }]),
  );
});

it('saves to the gallery with the add-only permission', async () => {
  mockRequestPermissions.mockResolvedValue({ granted: true });

  expect(await gallery.saveMedia(VIDEO)).toBe('saved');
  expect(mockRequestPermissions).toHaveBeenCalledWith(true, []);
  expect(mockCreateAsset).toHaveBeenCalledWith(VIDEO.uri);
});

it('saves nothing when the permission is denied', async () => {
  mockRequestPermissions.mockResolvedValue({ granted: false });

  expect(await gallery.saveMedia(VIDEO)).toBe('denied');
  expect(mockCreateAsset).not.toHaveBeenCalled();
});

it('loads the page in a secure context', async () => {
  const { webView } = await renderWebView();

  expect(webView.props.source).toEqual({ html: 'text of file:///page.html', baseUrl: 'https://localhost/' });
});

it("parses the page's events", async () => {
  const { webView, onEvent } = await renderWebView();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s as a crash', async (eventName) => {
  const { webView, onEvent } = await renderWebView();

  fireEvent(webView, eventName);

  expect(onEvent).toHaveBeenCalledWith({ type: 'crashed' });
});

it.each([true, false])('holds the wake lock only during an export (isExporting: %s)', async (isExporting) => {
  await renderWebView({ isExporting });

  expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isExporting);
});
