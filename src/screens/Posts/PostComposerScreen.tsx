import { ATTACHMENT_TYPES, getNarrowerVisibility, LIMITS } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  Avatar,
  Button,
  Column,
  FormError,
  Header,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  Text,
  TextField,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useConfirmation, useOpenPath, useToast } from '../../hooks/useAppContext';
import { useActivityVisibility, usePostDraftStore, usePublishDraft } from '../../hooks/usePostDraft';
import type { ScreenProps } from '../../routes';
import { hasOwnContent } from '../../store/postDraft.store';
import { spacing } from '../../theme';
import { AudiencePicker } from './components/AudiencePicker';
import { ComposerToolbar } from './components/ComposerToolbar';
import { DraftAttachmentPreview } from './components/DraftAttachmentPreview';
import { DraftFiles } from './components/DraftFiles';
import { describeMissingInput } from './describeMissingInput';

const HINT_THRESHOLD = 200;

export function PostComposerScreen({ route, navigation }: ScreenProps<'PostComposer'>) {
  const user = useCurrentUser();
  const store = usePostDraftStore();
  const draft = useStore(store.draft);
  const publishDraft = usePublishDraft();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const openPath = useOpenPath();
  const widestVisibility = useActivityVisibility(draft.attachment) ?? 'public';
  const visibility = getNarrowerVisibility(
    draft.visibility ?? user.defaultVisibility ?? 'private',
    widestVisibility,
  );
  const missingInput = describeMissingInput(draft);
  const remainingLength = LIMITS.longTextLength - draft.text.length;
  useDraftLifecycle(route.params);

  const sendPost = () =>
    publishDraft.mutate(visibility, {
      onSuccess: ({ id }) => {
        navigation.goBack();
        showToast({
          message: 'Posted',
          tone: 'success',
          action: { label: 'View', onPress: () => openPath(`/posts/${id}`) },
        });
      },
    });

  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: "What you wrote and added won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    store.clearDraft();
    navigation.goBack();
  };

  return (
    <Screen
      header={
        <Header title="New post" isModal>
          {hasOwnContent(draft) && (
            <IconButton icon="trash-outline" label="Discard draft" onPress={confirmDiscard} />
          )}
        </Header>
      }
      footer={
        <Column flex={1} gap={spacing.sm}>
          <FormError error={publishDraft.error} />
          <Button
            label={missingInput ?? 'Post'}
            isDisabled={missingInput !== undefined}
            isLoading={publishDraft.isPending}
            onPress={sendPost}
          />
        </Column>
      }
    >
      <ScrollContent>
        <Row gap={spacing.md}>
          <Avatar user={user} />
          <Text variant="bodyStrong" numberOfLines={1} style={{ flex: 1 }}>
            {user.displayName}
          </Text>
          <AudiencePicker
            value={visibility}
            widestValue={widestVisibility}
            onChange={(value) => store.updateDraft({ visibility: value })}
          />
        </Row>
        <TextField
          label="Post text"
          isLabelHidden
          placeholder="How did it go?"
          multiline
          value={draft.text}
          onChangeText={(text) => store.updateDraft({ text })}
          maxLength={LIMITS.longTextLength}
          hint={remainingLength <= HINT_THRESHOLD ? `${remainingLength} left` : undefined}
          style={{ minHeight: 120 }}
        />
        <ComposerToolbar draft={draft} />
        <DraftFiles files={draft.files} />
        {draft.attachment && (
          <DraftAttachmentPreview
            attachment={draft.attachment}
            onRemove={() => store.updateDraft({ attachment: null })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** Adds the route's attachment or file to the draft. On leaving, a draft with the athlete's own content stays. */
function useDraftLifecycle(params: ScreenProps<'PostComposer'>['route']['params']): void {
  const navigation = useNavigation();
  const store = usePostDraftStore();
  const isRestored = useStore(store.isRestored);
  const showToast = useToast();

  useEffect(() => {
    if (!isRestored || !params) return;
    for (const type of ATTACHMENT_TYPES) {
      const id = params[`${type}Id`];
      if (id) store.updateDraft({ attachment: { type, id } });
    }
    if (params.media) store.addFiles([params.media]);
  }, [isRestored, params, store]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasOwnContent(store.draft.getState())) showToast({ message: 'Draft saved' });
        else store.clearDraft();
      }),
    [navigation, showToast, store],
  );
}
