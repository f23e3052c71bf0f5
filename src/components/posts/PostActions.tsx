import { formatCount, formatInteger } from '@outdo/domain';
import { StyleSheet } from 'react-native';
import { useGateways } from '../../hooks/useAppContext';
import { useSetLiked } from '../../hooks/usePosts';
import type { Post } from '../../models/post.model';
import { colors, heights, spacing } from '../../theme';
import { Icon, IconButton, Row, Spacer, Text, Touchable } from '../ui';
import { createShareMessage } from './describePost';

/** @param onOpenComments Undefined where the comments are already on screen. */
export function PostActions({ post, onOpenComments }: { post: Post; onOpenComments?: () => void }) {
  const { haptics, share, server } = useGateways();
  const setLiked = useSetLiked(post.id);
  const toggleLike = () => {
    haptics.playSelection();
    setLiked(!post.isLiked);
  };
  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={`${post.isLiked ? 'Unlike' : 'Like'}, ${formatCount(post.likeCount, 'like')}`}
        onPress={toggleLike}
        style={styles.action}
      >
        <Icon
          name={post.isLiked ? 'heart' : 'heart-outline'}
          size={22}
          color={post.isLiked ? colors.accent : colors.text}
        />
        <Count count={post.likeCount} />
      </Touchable>
      <Touchable
        aria-label={formatCount(post.commentCount, 'comment')}
        disabled={!onOpenComments}
        onPress={onOpenComments}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" size={20} />
        <Count count={post.commentCount} />
      </Touchable>
      <Spacer />
      {post.visibility !== 'private' && (
        <IconButton
          icon="share-outline"
          label="Share post"
          variant="plain"
          onPress={() => share.shareText(createShareMessage(post, server.url))}
        />
      )}
    </Row>
  );
}

function Count({ count }: { count: number }) {
  return count > 0 && <Text variant="bodyStrong">{formatInteger(count)}</Text>;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 6, paddingVertical: 2 },
  action: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    paddingHorizontal: spacing.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
