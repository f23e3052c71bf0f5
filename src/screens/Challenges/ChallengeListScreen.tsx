import {
  CardsSkeleton,
  EmptyState,
  Gutter,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useChallengeList } from '../../hooks/useChallenges';
import type { ScreenProps } from '../../routes';
import type { ChallengeGroup } from '../../routes/challenge.routes';
import { spacing } from '../../theme';
import { ChallengesHeaderAction } from './ChallengesSection';
import { ChallengeCard } from './list/ChallengeCard';
import { InvitationCard } from './list/InvitationCard';

const GROUP_OPTIONS = [
  { value: 'invited', label: 'Invites' },
  { value: 'active', label: 'Active' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'finished', label: 'Finished' },
] as const;

const EMPTY_TEXTS: Record<ChallengeGroup, { title: string; message: string }> = {
  invited: { title: 'No invitations', message: 'When someone challenges you, you answer here.' },
  active: { title: 'Nothing running', message: 'Join a challenge, and what you do next moves you up.' },
  upcoming: { title: 'Nothing lined up', message: "Challenges you've joined wait here until they start." },
  finished: { title: 'No results yet', message: 'Your finishes and wins are kept here.' },
};

export function ChallengeListScreen({ route, navigation }: ScreenProps<'ChallengeList'>) {
  const group = route.params?.group ?? 'active';
  const query = useChallengeList(
    group === 'invited'
      ? { scope: 'mine', membership: 'invited' }
      : { scope: 'mine', membership: 'joined', state: group },
  );
  return (
    <Screen
      header={
        <Header title="Your challenges">
          <ChallengesHeaderAction />
        </Header>
      }
    >
      <Gutter style={{ paddingBottom: spacing.md }}>
        <SegmentedControl
          options={GROUP_OPTIONS}
          value={group}
          onChange={(value) => navigation.setParams({ group: value })}
        />
      </Gutter>
      <PagedList
        key={group}
        query={query}
        gap={spacing.md}
        getKey={({ id }) => id}
        renderItem={(challenge) =>
          challenge.membership === 'invited' ? (
            <InvitationCard challenge={challenge} />
          ) : (
            <ChallengeCard challenge={challenge} />
          )
        }
        skeleton={<CardsSkeleton heights={[200, 200]} />}
        empty={
          <EmptyState
            icon="trophy"
            sports={['run', 'ride', 'tennis']}
            {...EMPTY_TEXTS[group]}
            action={{
              label: 'Find a challenge',
              icon: 'search',
              onPress: () => navigation.navigate('ChallengeSearch'),
            }}
          />
        }
      />
    </Screen>
  );
}
