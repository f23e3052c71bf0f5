import type { Visibility } from '@outdo/domain';
import { skipToken, useQueryClient } from '@tanstack/react-query';
import { createActivitiesService } from '../services/activities.service';
import { hasErrorCode } from '../services/ApiError';
import { postKeys, prependCachedItem } from '../services/postCache';
import { createPostsService } from '../services/posts.service';
import type { DraftAttachment, PostDraftStore } from '../store/postDraft.store';
import { createRequiredContext } from './createRequiredContext';
import { useService } from './useAccount';
import { useApiMutation, useScreenQuery } from './useApi';

export const [PostDraftContext, usePostDraftStore] =
  createRequiredContext<PostDraftStore>('PostDraftContext');

/** Posts the draft, and clears it on success. */
export function usePublishDraft() {
  const store = usePostDraftStore();
  const posts = useService(createPostsService);
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (visibility: Visibility) => {
      const { id, text, attachment, files } = store.draft.getState();
      const mediaIds = files.flatMap(({ upload }) => (upload.state === 'uploaded' ? [upload.media.id] : []));
      const attachmentId = attachment && { [`${attachment.type}Id`]: attachment.id };
      return posts.createPost({ id, text, visibility, mediaIds, ...attachmentId });
    },
    onSuccess: (post) => {
      store.clearDraft();
      if (post.activity?.visibility !== 'private') prependCachedItem(queryClient, postKeys.feed, post);
    },
    onError: (error) => {
      // The server deletes uploads that a draft has held for a day.
      if (hasErrorCode(error, 'media_unavailable')) store.restartUploads('uploaded');
    },
    hasInlineError: true,
  });
}

/** Returns the attached activity's visibility, once it has loaded. */
export function useActivityVisibility(attachment: DraftAttachment | null): Visibility | undefined {
  const activities = useService(createActivitiesService);
  const activityId = attachment?.type === 'activity' ? attachment.id : undefined;
  return useScreenQuery({
    queryKey: ['activities', 'detail', activityId],
    queryFn: activityId ? () => activities.getActivity(activityId) : skipToken,
  }).data?.visibility;
}
