import type { ComponentType, Ref } from 'react';
import type { ClipFormat, GroundImagery, RendererCommand, RendererEvent } from '../clipRenderer/protocol';
import type { MapRegion } from '../clipRenderer/routeLayout';
import type { MapType } from './map.gateways';
import type { LocalMedia } from './media.gateways';

export const CLIP_FILE_TYPES = {
  photo: { mimeType: 'image/jpeg', extension: 'jpg' },
  video: { mimeType: 'video/mp4', extension: 'mp4' },
} satisfies Record<ClipFormat, object>;

export interface ClipRendererHandle {
  /** The page ignores commands until it has sent `ready`. */
  sendCommand(command: RendererCommand): void;
}

export interface ClipRendererViewProps {
  ref: Ref<ClipRendererHandle>;
  /** Keeps the screen awake while it is true. */
  isExporting: boolean;
  onEvent: (event: RendererEvent) => void;
}

export interface GroundCaptureProps {
  regions: MapRegion[];
  mapType: MapType;
  /** Called once: with an image of each region, or with null if one did not load. */
  onFinish: (imagery: GroundImagery | null) => void;
}

export interface GalleryGateway {
  /** Asks for permission to add, if the system still allows a prompt. */
  saveMedia(media: LocalMedia): Promise<'saved' | 'denied'>;
}

export interface ClipGateways {
  /** Fills its parent with the renderer's page. */
  ClipRendererView: ComponentType<ClipRendererViewProps>;
  /** Captures map images while it is mounted behind another view. Null in a build without that imagery. */
  GroundCapture: ComponentType<GroundCaptureProps> | null;
  /** Joins the chunks into a temporary file, and returns its URI. */
  writeClipFile(base64Chunks: string[], format: ClipFormat): Promise<string>;
  gallery: GalleryGateway;
}
