import { useEffect, useImperativeHandle } from 'react';
import { Subject } from 'rxjs';
import type { ClipFormat, RendererCommand, RendererEvent } from '../../src/clipRenderer/protocol';
import { getItem } from '../../src/clipRenderer/route';
import {
  CLIP_FILE_TYPES,
  type ClipGateways,
  type ClipRendererViewProps,
  type GalleryGateway,
  type GroundCaptureProps,
} from '../../src/gateways/clip.gateways';
import type { LocalMedia } from '../../src/gateways/media.gateways';
import { ClipIframe } from './ClipIframe';
import { subscribeToValues } from './device.fakes';
import { drawMapImage } from './drawMapImage';
import type { FakeOptions } from './FakeOptions';

const BLOCKS_PER_DETAIL_IMAGE = 22;

class FakeGallery implements GalleryGateway {
  isAllowed = true;
  readonly savedMedia: LocalMedia[] = [];

  saveMedia(media: LocalMedia): Promise<'saved' | 'denied'> {
    if (this.isAllowed) this.savedMedia.push(media);
    return Promise.resolve(this.isAllowed ? 'saved' : 'denied');
  }
}

function createBlobUrl(base64Chunks: string[], format: ClipFormat): string {
  const parts = base64Chunks.map((chunk) => {
    const text = atob(chunk);
    return new Uint8Array(text.length).map((_byte, index) => text.charCodeAt(index));
  });
  return URL.createObjectURL(new Blob(parts, { type: CLIP_FILE_TYPES[format].mimeType }));
}

export function createClipFakes({ isBrowser }: FakeOptions) {
  const clipDevice = {
    /** Read when the creator opens. */
    hasEncoder: true,
    hasTiles: true,
    /** Adds events to those of the page. Jest has no page, so there it is the only source. */
    event$: new Subject<RendererEvent>(),
    /** The commands that the app sent under Jest. */
    commands: [] as RendererCommand[],
  };

  function CommandRecorder({ ref, onEvent }: ClipRendererViewProps) {
    useImperativeHandle(ref, () => ({ sendCommand: (command) => void clipDevice.commands.push(command) }));
    useEffect(() => onEvent({ type: 'ready' }), [onEvent]);
    return null;
  }

  function ClipRendererView(props: ClipRendererViewProps) {
    useEffect(() => subscribeToValues(clipDevice.event$, props.onEvent), [props.onEvent]);
    return isBrowser ? (
      <ClipIframe {...props} hasEncoder={clipDevice.hasEncoder} />
    ) : (
      <CommandRecorder {...props} />
    );
  }

  function GroundCapture({ regions, mapType, onFinish }: GroundCaptureProps) {
    useEffect(() => {
      if (!clipDevice.hasTiles) return onFinish(null);
      const blockLonDegrees = getItem(regions, 1).sideLonDegrees / BLOCKS_PER_DETAIL_IMAGE;
      const imageUrls = regions.map((region) =>
        isBrowser ? drawMapImage(region, getItem(regions, 0).center, blockLonDegrees, mapType) : mapType,
      );
      onFinish({ imageUrls, attribution: 'Invented map for the preview' });
    }, [regions, mapType, onFinish]);
    return null;
  }

  return {
    ClipRendererView,
    GroundCapture: GroundCapture as ClipGateways['GroundCapture'],
    writeClipFile: (base64Chunks: string[], format: ClipFormat) =>
      Promise.resolve(isBrowser ? createBlobUrl(base64Chunks, format) : `file:///${base64Chunks.join('')}`),
    gallery: new FakeGallery(),
    clipDevice,
  };
}
