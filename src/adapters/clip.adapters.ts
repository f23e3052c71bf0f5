import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { ClipFormat } from '../clipRenderer/protocol';
import { CLIP_FILE_TYPES, type ClipGateways, type GalleryGateway } from '../gateways/clip.gateways';
import { ClipWebView } from './ClipWebView';
import { GoogleGroundCapture } from './GoogleGroundCapture';
import { googleMapsApiKey } from './map.adapters';

const hasMapImagery = Boolean(googleMapsApiKey) && process.env.EXPO_PUBLIC_CLIP_MAP_IMAGERY !== 'off';

/** The calls of expo-file-system are synchronous; the promise turns an exception into a rejection. */
function writeClipFile(base64Chunks: string[], format: ClipFormat): Promise<string> {
  return new Promise((resolve) => {
    const file = new File(Paths.cache, `outdo-${randomUUID()}.${CLIP_FILE_TYPES[format].extension}`);
    file.create();
    for (const chunk of base64Chunks) file.write(chunk, { encoding: 'base64', append: true });
    resolve(file.uri);
  });
}

const gallery: GalleryGateway = {
  async saveMedia({ uri }) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};

export const clipAdapters: ClipGateways = {
  ClipRendererView: ClipWebView,
  GroundCapture: hasMapImagery ? GoogleGroundCapture : null,
  writeClipFile,
  gallery,
};
