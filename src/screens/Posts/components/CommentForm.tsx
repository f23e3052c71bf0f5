import { LIMITS } from '@outdo/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Column, FormError, IconButton, Row, TextField } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCreateComment } from '../../../hooks/usePosts';
import { colors, heights, spacing } from '../../../theme';

const MAX_FIELD_HEIGHT = 120;
const HINT_THRESHOLD = 50;

export function CommentForm({ postId, autoFocus }: { postId: string; autoFocus?: boolean }) {
  const gateways = useGateways();
  const createComment = useCreateComment(postId);
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const canSend = hasText && !createComment.isPending;
  const remainingLength = LIMITS.commentLength - text.length;
  useDiscardGuard(hasText);

  const sendComment = () => {
    // A failed request may have been stored, so sending the same text again keeps its id.
    const isRetry = createComment.isError && createComment.variables.text === text;
    const comment = isRetry ? createComment.variables : { id: gateways.createUuid(), text };
    createComment.mutate(comment, {
      onSuccess: () => {
        setText((currentText) => (currentText === text ? '' : currentText));
        Keyboard.dismiss();
      },
    });
  };

  return (
    <Column flex={1} gap={spacing.sm}>
      <FormError error={createComment.error} />
      <Row gap={spacing.sm}>
        <Column flex={1}>
          <TextField
            label="Comment"
            isLabelHidden
            placeholder="Add a comment"
            multiline
            autoFocus={autoFocus}
            value={text}
            onChangeText={setText}
            maxLength={LIMITS.commentLength}
            hint={remainingLength <= HINT_THRESHOLD ? `${remainingLength} left` : undefined}
            style={{ minHeight: heights.touchTarget, maxHeight: MAX_FIELD_HEIGHT, paddingVertical: 11 }}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label="Send comment"
          variant="plain"
          size={heights.touchTarget + 2}
          color={canSend ? colors.textOnAccent : colors.text}
          disabled={!canSend}
          onPress={sendComment}
          style={{ backgroundColor: canSend ? colors.accent : colors.surfaceSelected }}
        />
      </Row>
    </Column>
  );
}
