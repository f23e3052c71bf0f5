import { LIMITS } from '@outdo/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Column, IconButton, Row, Text, TextField } from '../../../components/ui';
import type { LocalMedia } from '../../../gateways/media.gateways';
import { useGateways } from '../../../hooks/useAppContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMediaPicker } from '../../../hooks/useMedia';
import { useMessageOutbox } from '../../../hooks/useMessages';
import { colors, heights, radii, spacing } from '../../../theme';

const MAX_INPUT_HEIGHT = 124;

export function MessageComposer({ conversationId }: { conversationId: string }) {
  const outbox = useMessageOutbox();
  const gateways = useGateways();
  const pickMedia = useMediaPicker();
  const draft = useStore(outbox.store, ({ drafts }) => drafts[conversationId] ?? '');
  const [image, setImage] = useState<LocalMedia | null>(null);
  // The text stays as a draft, so only a picked photo can be lost.
  useDiscardGuard(image !== null);

  const text = draft.trim();
  const excessLength = [...text].length - LIMITS.messageLength;
  const canSend = (text !== '' || image !== null) && excessLength <= 0;
  const pickImage = async () => {
    const [pickedImage] = await pickMedia({ maxCount: 1 });
    if (pickedImage) setImage(pickedImage);
  };
  const sendMessage = () => {
    void outbox.addEntry({ id: gateways.createUuid(), conversationId, text, image });
    outbox.setDraft(conversationId, '');
    setImage(null);
  };

  return (
    <Column flex={1} gap={spacing.sm}>
      {image && (
        <Row gap={spacing.md}>
          <Image
            source={image.uri}
            accessibilityLabel="Attached photo"
            style={{ width: 56, height: 56, borderRadius: radii.control }}
          />
          <Text variant="secondary" style={{ flex: 1 }}>
            Photo attached
          </Text>
          <IconButton icon="close" label="Remove photo" onPress={() => setImage(null)} />
        </Row>
      )}
      {excessLength > 0 && (
        <Text variant="secondary" color={colors.error} role="alert">
          {`Keep it to ${LIMITS.messageLength} characters. That's ${excessLength} over.`}
        </Text>
      )}
      <Row align="flex-end" gap={spacing.sm}>
        <IconButton icon="image-outline" label="Add a photo" onPress={pickImage} />
        <Column flex={1}>
          <TextField
            label="Message"
            isLabelHidden
            placeholder="Write a message"
            multiline
            value={draft}
            onChangeText={(newDraft) => outbox.setDraft(conversationId, newDraft)}
            style={{ minHeight: heights.touchTarget - 2, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 11 }}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="plain"
          disabled={!canSend}
          color={canSend ? colors.textOnAccent : colors.text}
          style={{ backgroundColor: canSend ? colors.accent : colors.surfaceSelected }}
          onPress={sendMessage}
        />
      </Row>
    </Column>
  );
}
