import type { AttachmentType } from '@outdo/domain';
import type { ComponentType, ReactNode } from 'react';
import { ActivityRow } from '../../../components/activities';
import { ChallengeAttachment } from '../../../components/challenges';
import { Scoreboard } from '../../../components/matches';
import {
  CardsSkeleton,
  Column,
  type QueryState,
  QueryView,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useActivity } from '../../../hooks/useActivities';
import { useChallenge } from '../../../hooks/useChallenges';
import { useMatch } from '../../../hooks/useMatches';
import type { DraftAttachment } from '../../../store/postDraft.store';
import { spacing } from '../../../theme';
import { ATTACHMENT_OPTIONS } from '../attachmentOptions';

const PREVIEWS: Record<AttachmentType, ComponentType<{ id: string }>> = {
  activity: ActivityPreview,
  match: MatchPreview,
  challenge: ChallengePreview,
};

export function DraftAttachmentPreview({
  attachment,
  onRemove,
}: {
  attachment: DraftAttachment;
  onRemove: () => void;
}) {
  const Preview = PREVIEWS[attachment.type];
  return (
    <Column gap={spacing.md}>
      <SectionHeader
        title={ATTACHMENT_OPTIONS[attachment.type].label}
        action={{ label: 'Remove', onPress: onRemove }}
      />
      <Preview id={attachment.id} />
    </Column>
  );
}

function ActivityPreview({ id }: { id: string }) {
  return (
    <PreviewQuery query={useActivity(id)}>{(activity) => <ActivityRow activity={activity} />}</PreviewQuery>
  );
}

function MatchPreview({ id }: { id: string }) {
  return (
    <PreviewQuery query={useMatch(id)}>
      {(match) => (
        <>
          <Scoreboard match={match} />
          <Text variant="secondary">{"Shown only to athletes who may see every player's results."}</Text>
        </>
      )}
    </PreviewQuery>
  );
}

function ChallengePreview({ id }: { id: string }) {
  return (
    <PreviewQuery query={useChallenge(id)}>
      {(challenge) => (
        <>
          <ChallengeAttachment challenge={challenge} isPressable={false} />
          {challenge.access === 'invite' && (
            <Text variant="secondary">
              {"It's invite-only, so only athletes who are in it or invited see this post."}
            </Text>
          )}
        </>
      )}
    </PreviewQuery>
  );
}

function PreviewQuery<Data>(props: { query: QueryState<Data>; children: (data: Data) => ReactNode }) {
  return <QueryView {...props} isCompact skeleton={<CardsSkeleton heights={[100]} />} />;
}
