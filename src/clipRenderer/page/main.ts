import type { RendererCommand, RendererEvent } from '../protocol';
import { FONT_FAMILIES } from './canvas';
import { ClipPage } from './ClipPage';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

function sendEvent(event: RendererEvent): void {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(event));
}

async function startPage(): Promise<void> {
  await Promise.all(FONT_FAMILIES.map((family) => document.fonts.load(`16px ${family}`)));
  const page = new ClipPage(sendEvent);
  // react-native-webview dispatches on the document on Android, so the window listens while capturing.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string') page.receiveCommand(JSON.parse(data) as RendererCommand);
    },
    { capture: true },
  );
  sendEvent({ type: 'ready' });
}

startPage().catch(() => sendEvent({ type: 'crashed' }));
