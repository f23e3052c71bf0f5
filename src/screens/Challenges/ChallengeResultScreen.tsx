import { formatCount, formatOrdinal, isChallengeGoalReached } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { type Ref, useRef } from 'react';
import { View } from 'react-native';
import {
  describeParticipants,
  describeTiming,
  formatDateRange,
  getSourceNoun,
  splitChallengeValue,
} from '../../components/challenges/challengeText';
import { Podium, PODIUM_SIZE } from '../../components/leaderboard';
import {
  Avatar,
  Button,
  Card,
  CardsSkeleton,
  Celebration,
  Column,
  CoverArt,
  Divider,
  Header,
  Logo,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Stat,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useGateways, useToast } from '../../hooks/useAppContext';
import { useChallenge, useChallengeLeaderboard } from '../../hooks/useChallenges';
import type { ChallengeDetail } from '../../models/challenge.model';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';
import { ChallengeLoader } from './ChallengeLoader';
import { ChallengeFooter } from './detail/ChallengeFooter';
import { describeOwnResult } from './resultText';

export function ChallengeResultScreen({ route }: ScreenProps<'ChallengeResult'>) {
  return (
    <ChallengeLoader query={useChallenge(route.params.challengeId)}>
      {(challenge) => <Result challenge={challenge} />}
    </ChallengeLoader>
  );
}

function Result({ challenge }: { challenge: ChallengeDetail }) {
  const navigation = useNavigation();
  const { share } = useGateways();
  const showToast = useToast();
  const cardRef = useRef<View>(null);

  const shareImage = async () => {
    try {
      if (cardRef.current) await share.shareView(cardRef.current);
    } catch {
      showToast({ message: "The image couldn't be shared. Try again.", tone: 'error' });
    }
  };

  return (
    <Screen
      header={<Header title="Result" />}
      footer={challenge.isJoined && <ChallengeFooter challenge={challenge} />}
    >
      <ScrollContent>
        <Text
          variant="hero"
          align="center"
          role="heading"
          color={challenge.isWinner ? colors.gold : colors.text}
        >
          {describeOwnResult(challenge)}
        </Text>
        <ResultCard ref={cardRef} challenge={challenge} />
        <Row gap={spacing.sm}>
          <Button
            label="Share image"
            icon="share-outline"
            variant="secondary"
            isSmall
            flex={1}
            onPress={shareImage}
          />
          {challenge.isJoined && (
            <Button
              label="Post to feed"
              icon="create-outline"
              variant="secondary"
              isSmall
              flex={1}
              onPress={() => navigation.navigate('PostComposer', { challengeId: challenge.id })}
            />
          )}
        </Row>
      </ScrollContent>
      {challenge.isWinner && <Celebration />}
    </Screen>
  );
}

/** The view that is shared as an image. */
function ResultCard({ challenge, ref }: { challenge: ChallengeDetail; ref: Ref<View> }) {
  const leaderboard = useChallengeLeaderboard(challenge.id, 'everyone');
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: colors.background }}>
      <Card gap={spacing.md}>
        <CoverArt sport={challenge.sport} height={260} />
        <Row justify="space-between">
          <Logo />
          <Pill icon="trophy" label={describeTiming(challenge)} color={colors.gold} variant="dark" />
        </Row>
        <Column>
          <Text variant="title">{challenge.title}</Text>
          <Text variant="secondary">{`${formatDateRange(challenge)} · ${describeParticipants(challenge)}`}</Text>
        </Column>
        <QueryView query={leaderboard} skeleton={<CardsSkeleton heights={[180]} />} isCompact>
          {({ items }) => (
            <Podium
              entries={items.slice(0, PODIUM_SIZE).filter(({ rank }) => rank !== null)}
              formatValue={(value) => splitChallengeValue(challenge.type, value)}
            />
          )}
        </QueryView>
        <OwnFinish challenge={challenge} />
      </Card>
    </View>
  );
}

function OwnFinish({ challenge }: { challenge: ChallengeDetail }) {
  const currentUser = useCurrentUser();
  const { viewerEntry, type } = challenge;
  if (!viewerEntry?.rank) return null;
  const { rank, value, sourceCount } = viewerEntry;
  const facts = [
    `${formatOrdinal(rank)} of ${challenge.participantCount}`,
    type !== 'matchWins' && formatCount(sourceCount, getSourceNoun(challenge)),
    isChallengeGoalReached(challenge, value) && 'goal reached',
  ];
  return (
    <>
      <Divider />
      <Row gap={spacing.md}>
        <Avatar user={currentUser} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {currentUser.displayName}
          </Text>
          <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        </Column>
        <Stat {...splitChallengeValue(type, value)} align="right" />
      </Row>
    </>
  );
}
