import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { ApiSchemas, Page } from './api.types';

type PostJson = ApiSchemas['Post'];

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  feed: ['posts', 'list', 'feed'],
  getUserList: (userId: string) => ['posts', 'list', 'user', userId],
  getDetail: (postId: string) => ['posts', 'detail', postId],
  getComments: (postId: string) => ['comments', postId],
};

/** Changes the items of every cached page under `queryKey`. */
function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
      },
  );
}

export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  updateCachedPages<Item>(queryClient, queryKey, (items, pageIndex) =>
    pageIndex === 0 ? [item, ...items.filter(({ id }) => id !== item.id)] : items,
  );
}

export function removeCachedItem(queryClient: QueryClient, queryKey: QueryKey, itemId: string): void {
  updateCachedPages<{ id: string }>(queryClient, queryKey, (items) =>
    items.filter(({ id }) => id !== itemId),
  );
}

export function findListedPost(queryClient: QueryClient, postId: string): PostJson | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<PostJson>>>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === postId);
}

export function setCachedLike(queryClient: QueryClient, postId: string, isLiked: boolean): void {
  const applyLike = (post: PostJson): PostJson =>
    post.id === postId && post.isLiked !== isLiked
      ? { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) }
      : post;
  updateCachedPages<PostJson>(queryClient, postKeys.lists, (posts) => posts.map(applyLike));
  queryClient.setQueryData<PostJson>(postKeys.getDetail(postId), (post) => post && applyLike(post));
}
