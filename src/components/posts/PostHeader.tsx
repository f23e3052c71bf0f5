import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useAppContext';
import { useBlockAthlete } from '../../hooks/useFollows';
import { useOpenAthlete } from '../../hooks/useOpenAthlete';
import { useDeletePost } from '../../hooks/usePosts';
import type { Post } from '../../models/post.model';
import { colors, heights, spacing } from '../../theme';
import { VISIBILITY_OPTIONS } from '../profile/VisibilityPicker';
import { Avatar, Column, Icon, IconButton, MenuSheet, Row, Text, Touchable } from '../ui';
import { describePost } from './describePost';
import { ReportSheet } from './ReportSheet';

export function PostHeader({ post, onRemoved }: { post: Post; onRemoved?: () => void }) {
  const { author } = post;
  const isOwn = author.id === useAccount().userId;
  const openAthlete = useOpenAthlete();
  const blockAthlete = useBlockAthlete();
  const requestConfirmation = useConfirmation();
  const deletePost = useDeletePost(onRemoved);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const description = describePost(post);
  const audience = post.visibility === 'public' ? undefined : VISIBILITY_OPTIONS[post.visibility];

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this post?',
      message: 'Its photos, videos, likes and comments go with it. An attached activity or result stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletePost.mutate(post.id);
  };

  return (
    <Row style={{ paddingLeft: spacing.lg, paddingRight: 6 }}>
      <Touchable
        aria-label={[author.displayName, description, audience?.title].filter(Boolean).join(', ')}
        onPress={() => openAthlete(author.id)}
        style={{
          flex: 1,
          minHeight: heights.touchTarget,
          flexDirection: 'row',
          alignItems: 'center',
          gap: spacing.md,
        }}
      >
        <Avatar user={author} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Row gap={6}>
            <Text variant="secondary">{description}</Text>
            {audience && <Icon name={audience.icon} size={12} color={colors.textSecondary} />}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label="Post options"
        variant="plain"
        color={colors.textSecondary}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={isOwn ? 'Your post' : `Post by ${author.displayName}`}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          isOwn && {
            label: 'Delete post',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
          !isOwn && { label: 'View profile', icon: 'person-outline', onPress: () => openAthlete(author.id) },
          !isOwn && { label: 'Report post', icon: 'flag-outline', onPress: () => setIsReportOpen(true) },
          !isOwn && {
            label: 'Block athlete',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => void blockAthlete(author, onRemoved),
          },
        ]}
      />
      <ReportSheet
        targetType="post"
        targetId={post.id}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Row>
  );
}
