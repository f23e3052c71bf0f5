import { useNavigation } from '@react-navigation/native';
import { ChallengeRow } from '../../components/challenges';
import {
  Button,
  CardsSkeleton,
  Column,
  IconButton,
  ListCard,
  QueryView,
  Row,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import { useChallengeList, useMyChallenges } from '../../hooks/useChallenges';
import type { Challenge } from '../../models/challenge.model';
import { spacing } from '../../theme';
import { ChallengeCard } from './list/ChallengeCard';
import { ChallengeTile } from './list/ChallengeTile';
import { FirstChallengeCard } from './list/FirstChallengeCard';
import { InvitationCard } from './list/InvitationCard';
import { TemplateList } from './list/TemplateList';

const INVITATION_COUNT = 2;
const OWN_ROW_COUNT = 3;
const TILE_ROW_INDEXES = [0, 1];

export function ChallengesSection() {
  const navigation = useNavigation();
  const invitations = useChallengeList({ scope: 'mine', membership: 'invited' });
  const ownChallenges = useMyChallenges();
  const publicChallenges = useChallengeList({ scope: 'open' });
  const refetchLists = () =>
    Promise.all([invitations.refetch(), ownChallenges.refetch(), publicChallenges.refetch()]);
  const invitationItems = invitations.data?.items.filter(({ membership }) => membership === 'invited') ?? [];

  return (
    <ScrollContent onRefresh={refetchLists} gap={20}>
      <QueryView
        query={{ ...ownChallenges, refetch: refetchLists }}
        skeleton={<CardsSkeleton heights={[68, 210, 150]} />}
      >
        {({ items }) => (
          <>
            <Invitations challenges={invitationItems} />
            <OwnChallenges challenges={items} />
            <Section
              title="Open to join"
              action={{ label: 'Join with a code', onPress: () => navigation.navigate('ChallengeCode') }}
            >
              <QueryView query={publicChallenges} skeleton={<CardsSkeleton heights={[150]} />} isCompact>
                {(page) => <PublicChallenges challenges={page.items} />}
              </QueryView>
            </Section>
            <Section title="Start from a template">
              <TemplateList />
            </Section>
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}

export function ChallengesHeaderAction() {
  const navigation = useNavigation();
  return <IconButton icon="add" label="New challenge" onPress={() => navigation.navigate('ChallengeForm')} />;
}

function Invitations({ challenges }: { challenges: Challenge[] }) {
  const navigation = useNavigation();
  if (challenges.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      {challenges.slice(0, INVITATION_COUNT).map((challenge) => (
        <InvitationCard key={challenge.id} challenge={challenge} />
      ))}
      {challenges.length > INVITATION_COUNT && (
        <Button
          label="See all invitations"
          variant="text"
          isSmall
          onPress={() => navigation.navigate('ChallengeList', { group: 'invited' })}
        />
      )}
    </Column>
  );
}

function OwnChallenges({ challenges }: { challenges: Challenge[] }) {
  const navigation = useNavigation();
  const [largestActive] = challenges
    .filter(({ state }) => state === 'active')
    .sort((left, right) => right.participantCount - left.participantCount);
  const featured = largestActive ?? challenges[0];
  if (!featured) return <FirstChallengeCard />;

  const others = challenges.filter((challenge) => challenge !== featured).slice(0, OWN_ROW_COUNT);
  return (
    <Section
      title="Your challenges"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('ChallengeList', { group: featured.state }),
      }}
    >
      <ChallengeCard challenge={featured} />
      {others.length > 0 && (
        <ListCard>
          {others.map((challenge) => (
            <ChallengeRow key={challenge.id} challenge={challenge} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

function PublicChallenges({ challenges }: { challenges: Challenge[] }) {
  const navigation = useNavigation();
  if (challenges.length === 0)
    return <Text variant="secondary">Nothing open right now. Start one, and let anyone join.</Text>;
  return (
    <>
      {TILE_ROW_INDEXES.map((rowIndex) => {
        const [left, right] = challenges.slice(rowIndex * 2);
        return (
          left && (
            <Row key={left.id} gap={spacing.md} align="stretch">
              <ChallengeTile challenge={left} />
              {right && <ChallengeTile challenge={right} />}
            </Row>
          )
        );
      })}
      <Button
        label="Browse open challenges"
        icon="search"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('ChallengeSearch')}
      />
    </>
  );
}
