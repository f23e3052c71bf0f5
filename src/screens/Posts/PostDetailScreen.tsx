import { PostCard, PostsSkeleton } from '../../components/posts';
import {
  Column,
  EmptyState,
  getVisibleData,
  Gutter,
  Header,
  PagedList,
  QueryView,
  RowsSkeleton,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useComments, usePost } from '../../hooks/usePosts';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { CommentForm } from './components/CommentForm';
import { CommentRow } from './components/CommentRow';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>) {
  const { postId, isCommenting } = route.params;
  const postQuery = usePost(postId);
  const comments = useComments(postId);
  const refetchAll = () => Promise.all([postQuery.refetch(), comments.refetch()]);

  return (
    <Screen
      header={<Header title="Post" />}
      footer={getVisibleData(postQuery) && <CommentForm postId={postId} autoFocus={isCommenting} />}
    >
      <QueryView
        query={{ ...postQuery, refetch: refetchAll }}
        skeleton={
          <Gutter>
            <PostsSkeleton postCount={1} />
          </Gutter>
        }
      >
        {(post) => (
          <PagedList
            query={{ ...comments, refetch: refetchAll }}
            getKey={({ id }) => id}
            gap={spacing.md}
            header={
              <Column gap={spacing.lg} style={{ paddingBottom: spacing.md }}>
                <PostCard post={post} isExpanded onRemoved={() => navigation.goBack()} />
                <SectionHeader title="Comments" />
              </Column>
            }
            renderItem={(comment) => <CommentRow comment={comment} postAuthorId={post.authorId} />}
            skeleton={<RowsSkeleton rowCount={3} />}
            empty={
              <EmptyState
                isCompact
                icon="chatbubble-outline"
                title="No comments yet"
                message="Write the first one below."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
