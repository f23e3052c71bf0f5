import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import pageAssetId from '../clipRenderer/clipPage.generated.html';
import type { RendererEvent } from '../clipRenderer/protocol';
import type { ClipRendererViewProps } from '../gateways/clip.gateways';
import { colors } from '../theme';

/** `VideoEncoder` exists only in a secure context. The page requests nothing from this address. */
const BASE_URL = 'https://localhost/';

async function readPage(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(pageAssetId).downloadAsync();
  return new File(localUri ?? uri).text();
}

export function ClipWebView({ ref, isExporting, onEvent }: ClipRendererViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string; baseUrl: string } | null>(null);
  useImperativeHandle(ref, () => ({
    sendCommand: (command) => webViewRef.current?.postMessage(JSON.stringify(command)),
  }));
  useEffect(() => {
    readPage().then(
      (html) => setSource({ html, baseUrl: BASE_URL }),
      () => onEvent({ type: 'crashed' }),
    );
  }, [onEvent]);

  if (!source) return null;
  const reportCrash = () => onEvent({ type: 'crashed' });
  return (
    <>
      {isExporting && <WakeLock />}
      <WebView
        ref={webViewRef}
        testID="clip-web-view"
        source={source}
        // An HTML source needs it; otherwise the library hands the page's own URL to the system browser.
        originWhitelist={['*']}
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        style={{ backgroundColor: colors.surface }}
        onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as RendererEvent)}
        onContentProcessDidTerminate={reportCrash}
        onRenderProcessGone={reportCrash}
      />
    </>
  );
}

function WakeLock() {
  useKeepAwake();
  return null;
}
