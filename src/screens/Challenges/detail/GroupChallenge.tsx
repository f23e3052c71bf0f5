import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  describeParticipants,
  describeTiming,
  formatDateRange,
  TYPE_LABELS,
} from '../../../components/challenges/challengeText';
import {
  Column,
  Header,
  IconButton,
  Pill,
  Row,
  Screen,
  ScrollContent,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import type { ChallengeDetail } from '../../../models/challenge.model';
import { colors, spacing } from '../../../theme';
import { useShareChallenge } from '../useShareChallenge';
import { AboutTab } from './AboutTab';
import { ChallengeFooter, hasFooter } from './ChallengeFooter';
import { ChallengeMenu } from './ChallengeMenu';
import { LeaderboardTab } from './LeaderboardTab';
import { ProgressTab } from './ProgressTab';
import { StateBanner } from './StateBanner';

const TABS = [
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'progress', label: 'My progress' },
  { value: 'about', label: 'About' },
] as const;
type Tab = (typeof TABS)[number]['value'];

/** From this length, a title takes a smaller size. */
const LONG_TITLE_LENGTH = 24;

export interface ChallengeLayoutProps {
  challenge: ChallengeDetail;
  onRefresh: () => Promise<unknown>;
}

export function GroupChallenge({ challenge, onRefresh }: ChallengeLayoutProps) {
  const hasProgress = challenge.isJoined && challenge.state !== 'upcoming';
  const tabs = TABS.filter(({ value }) => value !== 'progress' || hasProgress);
  const [selectedTab, setSelectedTab] = useState<Tab>();
  const tab = selectedTab ?? (hasProgress || challenge.hasEnded ? 'leaderboard' : 'about');
  // On the leaderboard, a participant's pinned row replaces the footer.
  const isFooterShown = hasFooter(challenge) && !(challenge.isJoined && tab === 'leaderboard');

  const heading = (
    <Column gap={spacing.md}>
      <Summary challenge={challenge} />
      <StateBanner challenge={challenge} />
      <SegmentedControl options={tabs} value={tab} onChange={setSelectedTab} />
    </Column>
  );
  return (
    <Screen
      coverSport={challenge.sport}
      header={<Header>{challenge.isJoined && <HeaderActions challenge={challenge} />}</Header>}
      footer={isFooterShown && <ChallengeFooter challenge={challenge} />}
    >
      {tab === 'leaderboard' ? (
        <LeaderboardTab challenge={challenge} heading={heading} />
      ) : (
        <ScrollContent onRefresh={onRefresh}>
          {heading}
          {tab === 'progress' ? <ProgressTab challenge={challenge} /> : <AboutTab challenge={challenge} />}
        </ScrollContent>
      )}
    </Screen>
  );
}

function HeaderActions({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const shareChallenge = useShareChallenge(challenge);
  return (
    <>
      {!challenge.hasEnded && (
        <>
          <IconButton
            icon="person-add-outline"
            label="Invite athletes"
            onPress={() => navigation.navigate('ChallengeInvite', { challengeId: challenge.id })}
          />
          <IconButton icon="share-outline" label="Share link" onPress={shareChallenge} />
        </>
      )}
      <ChallengeMenu challenge={challenge} />
    </>
  );
}

function Summary({ challenge }: { challenge: ChallengeDetail }) {
  const { title, state, isFinal, access } = challenge;
  const facts = [
    formatDateRange(challenge),
    state === 'active' && describeTiming(challenge),
    describeParticipants(challenge),
  ];
  return (
    <Column gap={spacing.xs}>
      <Row gap={spacing.sm} isWrapping>
        <Pill sport={challenge.sport} label={TYPE_LABELS[challenge.type]} />
        {state === 'active' ? (
          <Pill icon="ellipse" label="Live" color={colors.success} variant="dark" />
        ) : (
          <Pill
            label={describeTiming(challenge)}
            color={isFinal ? colors.gold : colors.warning}
            variant="dark"
          />
        )}
        {access === 'invite' && <Pill icon="lock-closed" label="Invite only" variant="dark" />}
      </Row>
      <Text variant={title.length < LONG_TITLE_LENGTH ? 'hero' : 'cardTitle'} role="heading">
        {title}
      </Text>
      <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}
