import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Post } from '../../models/post.model';
import { spacing } from '../../theme';
import { MediaGrid } from '../media';
import { Card, Column, Text, Touchable } from '../ui';
import { PostActions } from './PostActions';
import { PostAttachment } from './PostAttachment';
import { PostHeader } from './PostHeader';

const COLLAPSED_LINE_COUNT = 5;

interface PostCardProps {
  post: Post;
  /** For the post's own screen: shows the whole text, and does not link to that screen. */
  isExpanded?: boolean;
  /** Runs after the viewer has deleted the post or blocked its author. */
  onRemoved?: () => void;
}

export function PostCard({ post, isExpanded, onRemoved }: PostCardProps) {
  const navigation = useNavigation();
  const openPost = (isCommenting: boolean) =>
    navigation.dispatch(StackActions.push('PostDetail', { postId: post.id, isCommenting }));
  return (
    <Card padding={0} testID="post-card" style={{ paddingTop: spacing.md }}>
      <Column gap={spacing.sm + 2}>
        <PostHeader post={post} onRemoved={onRemoved} />
        {post.text !== '' && (
          <View style={{ paddingHorizontal: spacing.lg }}>
            {isExpanded ? (
              <Text selectable>{post.text}</Text>
            ) : (
              <Touchable hitSlop={spacing.md} onPress={() => openPost(false)}>
                <Text numberOfLines={COLLAPSED_LINE_COUNT}>{post.text}</Text>
              </Touchable>
            )}
          </View>
        )}
        <PostAttachment post={post} />
        <MediaGrid media={post.media} />
      </Column>
      <PostActions
        post={post}
        onOpenComments={isExpanded ? undefined : () => openPost(post.commentCount === 0)}
      />
    </Card>
  );
}
