import { useQueryClient } from '@tanstack/react-query';
import { Comment, Post } from '../models/post.model';
import {
  findListedPost,
  postKeys,
  prependCachedItem,
  removeCachedItem,
  setCachedLike,
} from '../services/postCache';
import { createPostsService } from '../services/posts.service';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery } from './useApi';
import { useToast } from './useAppContext';
import { usePagedQuery } from './usePagedQuery';

export function useFeed() {
  return usePagedQuery(Post, { queryKey: postKeys.feed, fetchPage: useService(createPostsService).listFeed });
}

export function useUserPosts(userId: string) {
  const posts = useService(createPostsService);
  return usePagedQuery(Post, {
    queryKey: postKeys.getUserList(userId),
    fetchPage: (cursor) => posts.listUserPosts(userId, cursor),
  });
}

/** Starts from the copy in a cached list, which counts as stale. */
export function usePost(postId: string) {
  const posts = useService(createPostsService);
  const queryClient = useQueryClient();
  return useModelQuery(Post, {
    queryKey: postKeys.getDetail(postId),
    queryFn: () => posts.getPost(postId),
    initialData: () => findListedPost(queryClient, postId),
    initialDataUpdatedAt: 0,
  });
}

/** Shows the change at once, and rolls it back on failure. Requests for one post run in order. */
export function useSetLiked(postId: string) {
  const posts = useService(createPostsService);
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    mutationFn: ({ id, isLiked }: { id: string; isLiked: boolean }) =>
      isLiked ? posts.likePost(id) : posts.unlikePost(id),
    scope: { id: `like-${postId}` },
    onMutate: async ({ id, isLiked }) => {
      // A refetch that started before the like would overwrite it.
      await queryClient.cancelQueries({
        queryKey: postKeys.all,
        predicate: ({ state }) => state.data !== undefined,
      });
      setCachedLike(queryClient, id, isLiked);
    },
    onError: (_error, { id, isLiked }) => setCachedLike(queryClient, id, !isLiked),
    invalidatedKeys: [],
  });
  return (isLiked: boolean) => mutation.mutate({ id: postId, isLiked });
}

export function useDeletePost(onDeleted?: () => void) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useApiMutation({
    mutationFn: useService(createPostsService).deletePost,
    onSuccess: (_result, postId) => {
      onDeleted?.();
      removeCachedItem(queryClient, postKeys.lists, postId);
      showToast({ message: 'Post deleted' });
    },
  });
}

export function useComments(postId: string) {
  const posts = useService(createPostsService);
  return usePagedQuery(Comment, {
    queryKey: postKeys.getComments(postId),
    fetchPage: (cursor) => posts.listComments(postId, cursor),
  });
}

export function useCreateComment(postId: string) {
  const posts = useService(createPostsService);
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (comment: { id: string; text: string }) => posts.createComment(postId, comment),
    onSuccess: (comment) => prependCachedItem(queryClient, postKeys.getComments(postId), comment),
    hasInlineError: true,
  });
}

export function useDeleteComment(postId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: useService(createPostsService).deleteComment,
    onSuccess: (_result, commentId) => removeCachedItem(queryClient, postKeys.getComments(postId), commentId),
  });
}
