import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { LocalMedia, MediaPickerGateway } from '../gateways/media.gateways';

const PHOTO_QUALITY = 0.9;

export const mediaPickerAdapter: MediaPickerGateway = {
  async pickMedia({ maxCount, allowsVideos, hasSquareCrop }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      allowsEditing: hasSquareCrop,
      aspect: [1, 1],
      // The server cannot decode HEIC. iOS converts it in this mode, and Android at a quality below 1.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: PHOTO_QUALITY,
    });
    // Android's older pickers ignore `selectionLimit`.
    return (assets ?? []).slice(0, maxCount).map(toLocalMedia);
  },
};

function toLocalMedia({ uri, type, mimeType, fileSize, duration }: ImagePickerAsset): LocalMedia {
  if (type !== 'video')
    return { uri, type: 'photo', mimeType: mimeType ?? 'image/jpeg', sizeBytes: fileSize };
  const durationS = duration ? duration / 1000 : undefined;
  return { uri, type: 'video', mimeType: mimeType ?? 'video/mp4', sizeBytes: fileSize, durationS };
}

export function createUploadBody({ uri, mimeType }: LocalMedia): Promise<FormData> {
  const body = new FormData();
  // React Native reads a `{uri}` part from disk in native code. The DOM types know only Blob.
  body.append('file', { uri, type: mimeType, name: 'upload' } as unknown as Blob);
  return Promise.resolve(body);
}
