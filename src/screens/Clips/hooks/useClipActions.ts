import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { LocalMedia } from '../../../gateways/media.gateways';
import { useGateways, useToast } from '../../../hooks/useAppContext';

export type ClipAction = 'save' | 'post' | 'share';

/** What an athlete can do with an exported file. */
export function useClipActions() {
  const navigation = useNavigation();
  const { gallery, share, haptics } = useGateways();
  const showToast = useToast();
  const [savedUri, setSavedUri] = useState<string | null>(null);
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  const saveMedia = async (media: LocalMedia) => {
    if (media.uri !== savedUri && (await gallery.saveMedia(media)) === 'denied')
      return setIsGalleryDenied(true);
    setSavedUri(media.uri);
    haptics.playSuccess();
    showToast({ message: 'Saved to your gallery', tone: 'success' });
  };

  const runAction = async (action: ClipAction, media: LocalMedia) => {
    setIsGalleryDenied(false);
    try {
      if (action === 'save') await saveMedia(media);
      else if (action === 'share') await share.shareFile(media.uri, media.mimeType);
      else navigation.navigate('PostComposer', { media });
    } catch {
      showToast({ message: `Couldn't ${action} your ${media.type}. Try again.`, tone: 'error' });
    }
  };

  return { runAction, savedUri, isGalleryDenied, dismissGalleryDenial: () => setIsGalleryDenied(false) };
}
