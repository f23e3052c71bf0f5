import { useEffect, useImperativeHandle, useRef } from 'react';
import type { RendererEvent } from '../../src/clipRenderer/protocol';
import type { ClipRendererViewProps } from '../../src/gateways/clip.gateways';

/** Runs the same page as the phone's WebView. */
export function ClipIframe({ ref, onEvent, hasEncoder }: ClipRendererViewProps & { hasEncoder: boolean }) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    sendCommand: (command) => iframeRef.current?.contentWindow?.postMessage(JSON.stringify(command)),
  }));
  useEffect(() => {
    const receiveMessage = ({ source, data }: MessageEvent<string>) => {
      if (!source || source !== iframeRef.current?.contentWindow) return;
      if (!hasEncoder) Reflect.deleteProperty(source, 'VideoEncoder');
      onEvent(JSON.parse(data) as RendererEvent);
    };
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onEvent, hasEncoder]);

  return (
    <iframe
      ref={iframeRef}
      title="3D clip"
      src="/clipPage.generated.htm"
      tabIndex={-1}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
