import styled from 'styled-components/native';
import { useOpenMatch } from '../../hooks/useOpenMatch';
import type { Post } from '../../models/post.model';
import { spacing } from '../../theme';
import { ChallengeAttachment } from '../challenges';
import { Scoreboard } from '../matches';
import { Notice, Touchable } from '../ui';
import { ActivityAttachment } from './ActivityAttachment';

export function PostAttachment({ post }: { post: Post }) {
  const openMatch = useOpenMatch();
  const { attachmentType, activity, match, challenge } = post;
  if (attachmentType === null) return null;
  if (activity) return <ActivityAttachment activity={activity} isShort={post.media.length > 0} />;
  return (
    <Inset>
      {match && (
        <Touchable onPress={() => openMatch(match.id)}>
          <Scoreboard match={match} isFrameless />
        </Touchable>
      )}
      {challenge && <ChallengeAttachment challenge={challenge} />}
      {!match && !challenge && (
        <Notice
          icon="eye-off-outline"
          message={`The attached ${attachmentType} is no longer available. You can delete this post.`}
        />
      )}
    </Inset>
  );
}

const Inset = styled.View`
  padding: 0 ${spacing.lg}px;
`;
