import { Button } from '../../../components/ui';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { ClipAction } from '../hooks/useClipActions';

export function ClipActionButtons({ onPress }: { onPress: (action: ClipAction) => void }) {
  const hasIcons = !useIsNarrowWindow();
  return (
    <>
      <Button
        label="Save"
        icon={hasIcons ? 'download-outline' : undefined}
        variant="secondary"
        flex={1}
        onPress={() => onPress('save')}
      />
      <Button label="Post" variant="secondary" flex={0.8} onPress={() => onPress('post')} />
      <Button
        label="Share"
        icon={hasIcons ? 'share-outline' : undefined}
        flex={1.1}
        onPress={() => onPress('share')}
      />
    </>
  );
}
