import { type AttachmentType, SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { ActivityRow } from '../../components/activities';
import { ChallengeAttachment } from '../../components/challenges';
import { Scoreboard } from '../../components/matches';
import { CardsSkeleton, EmptyState, Header, PagedList, Screen, Text, Touchable } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useActivityList } from '../../hooks/useActivities';
import { useMyChallenges } from '../../hooks/useChallenges';
import { useMatchHistory } from '../../hooks/useMatches';
import { usePostDraftStore } from '../../hooks/usePostDraft';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { ATTACHMENT_OPTIONS } from './attachmentOptions';

interface ListProps {
  onSelect: (id: string) => void;
}

const LISTS: Record<AttachmentType, ComponentType<ListProps>> = {
  activity: ActivityList,
  match: MatchList,
  challenge: ChallengeList,
};

const LIST_LAYOUT = {
  getKey: ({ id }: { id: string }) => id,
  gap: spacing.md,
  skeleton: <CardsSkeleton heights={[110, 110, 110, 110]} />,
};

export function PostAttachmentPickerScreen({ route, navigation }: ScreenProps<'PostAttachmentPicker'>) {
  const { type } = route.params;
  const store = usePostDraftStore();
  const List = LISTS[type];
  const attachRecord = (id: string) => {
    store.updateDraft({ attachment: { type, id } });
    navigation.goBack();
  };
  return (
    <Screen header={<Header title={ATTACHMENT_OPTIONS[type].actionLabel} />}>
      <List onSelect={attachRecord} />
    </Screen>
  );
}

function ActivityList({ onSelect }: ListProps) {
  return (
    <PagedList
      {...LIST_LAYOUT}
      query={useActivityList(useAccount().userId)}
      renderItem={(activity) => <ActivityRow activity={activity} onPress={() => onSelect(activity.id)} />}
      empty={
        <EmptyList
          type="activity"
          title="No activities yet"
          message="Your runs and rides show up here once they have synced."
        />
      }
    />
  );
}

function MatchList({ onSelect }: ListProps) {
  const history = useMatchHistory(useAccount().userId);
  const data = history.data && { items: history.data.items.filter(({ state }) => state === 'confirmed') };
  return (
    <PagedList
      {...LIST_LAYOUT}
      query={{ ...history, data }}
      renderItem={(match) => (
        <Touchable onPress={() => onSelect(match.id)} style={{ gap: spacing.sm }}>
          <Text variant="label">{`${SPORT_CATALOGUE[match.sport].label} · ${formatDay(match.playedAt ?? match.scheduledAt)}`}</Text>
          <Scoreboard match={match} />
        </Touchable>
      )}
      empty={
        <EmptyList
          type="match"
          title="No results yet"
          message="A match shows up here once its score is confirmed."
        />
      }
    />
  );
}

function ChallengeList({ onSelect }: ListProps) {
  return (
    <PagedList
      {...LIST_LAYOUT}
      query={useMyChallenges()}
      renderItem={(challenge) => (
        <Touchable onPress={() => onSelect(challenge.id)}>
          <ChallengeAttachment challenge={challenge} isPressable={false} />
        </Touchable>
      )}
      empty={
        <EmptyList
          type="challenge"
          title="No challenges yet"
          message="The challenges that you join or create show up here."
        />
      }
    />
  );
}

function EmptyList({ type, ...text }: { type: AttachmentType; title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...text}
      icon={ATTACHMENT_OPTIONS[type].icon}
      action={{ label: 'Back to your post', onPress: () => navigation.goBack() }}
    />
  );
}
