import { useState } from 'react';
import { ReportSheet } from '../../../components/posts';
import { Avatar, Column, IconButton, MenuSheet, Row, Text, Touchable } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation } from '../../../hooks/useAppContext';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import { useDeleteComment } from '../../../hooks/usePosts';
import type { Comment } from '../../../models/post.model';
import { colors, spacing } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';

export function CommentRow({ comment, postAuthorId }: { comment: Comment; postAuthorId: string }) {
  const { userId } = useAccount();
  const openAthlete = useOpenAthlete();
  const requestConfirmation = useConfirmation();
  const deleteComment = useDeleteComment(comment.postId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { author } = comment;
  const isOwn = author.id === userId;

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this comment?',
      message: "You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteComment.mutate(comment.id);
  };

  return (
    <Row align="flex-start" gap={spacing.sm}>
      <Touchable
        aria-label={author.displayName}
        onPress={() => openAthlete(author.id)}
        style={{ padding: spacing.xs }}
      >
        <Avatar user={author} size={36} />
      </Touchable>
      <Column flex={1} gap={2} style={{ paddingVertical: 2 }}>
        <Row gap={spacing.sm}>
          <Text variant="secondaryStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="secondary" style={{ flexShrink: 0 }}>
            {formatTimeAgo(comment.createdAt)}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${author.displayName}'s comment`}
        variant="plain"
        color={colors.textSecondary}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Comment"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          !isOwn && { label: 'Report comment', icon: 'flag-outline', onPress: () => setIsReportOpen(true) },
          (isOwn || postAuthorId === userId) && {
            label: 'Delete comment',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
      <ReportSheet
        targetType="comment"
        targetId={comment.id}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Row>
  );
}
