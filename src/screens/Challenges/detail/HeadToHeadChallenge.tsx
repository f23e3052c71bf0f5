import { type ChallengeType, getFirstName } from '@outdo/domain';
import { describeTiming, splitChallengeValue } from '../../../components/challenges/challengeText';
import { ComparisonBar } from '../../../components/opponents';
import {
  Avatar,
  CardsSkeleton,
  Column,
  Header,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Stat,
  Text,
  Touchable,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useChallengeMembers, useChallengeProgress } from '../../../hooks/useChallenges';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import type { UserSummary } from '../../../models/user.model';
import { colors, spacing } from '../../../theme';
import { ChallengeFooter } from './ChallengeFooter';
import { ChallengeMenu } from './ChallengeMenu';
import type { ChallengeLayoutProps } from './GroupChallenge';
import { ProgressChart } from './ProgressChart';
import { GoalPaceNotice } from './ProgressTab';
import { RulesCard } from './RulesCard';
import { SourceList } from './SourceList';
import { StateBanner } from './StateBanner';

/** Keeps both colours of the share bar visible. */
const MIN_SHARE = 0.04;

export function HeadToHeadChallenge({ challenge, onRefresh }: ChallengeLayoutProps) {
  const { type } = challenge;
  const currentUser = useCurrentUser();
  const progress = useChallengeProgress(challenge.id);
  const invitee = useChallengeMembers(challenge.id, 'invited').data?.items[0]?.user;
  const isAwaitingAnswer = challenge.participantCount === 1;
  const opponent = (isAwaitingAnswer ? invitee : progress.data?.rival?.user) ?? undefined;
  const opponentName = opponent ? getFirstName(opponent.displayName) : 'Opponent';
  const hasStarted = challenge.state !== 'upcoming';

  return (
    <Screen
      coverSport={challenge.sport}
      coverHeight={250}
      header={
        <Header title={challenge.title}>
          <ChallengeMenu challenge={challenge} />
        </Header>
      }
      footer={<ChallengeFooter challenge={challenge} opponent={opponent} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <QueryView query={progress} skeleton={<CardsSkeleton heights={[170, 200]} />} isCompact>
          {(data) => {
            const rivalValue = data.rival?.value ?? null;
            const share = Math.min(
              1 - MIN_SHARE,
              Math.max(MIN_SHARE, calculateShare(type, data.value, rivalValue)),
            );
            return (
              <>
                <Column gap={spacing.sm} testID="head-to-head">
                  <Row>
                    <Side
                      user={currentUser}
                      name="You"
                      color={colors.accent}
                      type={type}
                      value={data.value}
                    />
                    <Column align="center" flex={1}>
                      <Text variant="wordmark">VS</Text>
                      <Text variant="secondary" color={colors.text} align="center">
                        {describeTiming(challenge)}
                      </Text>
                    </Column>
                    <Side
                      user={opponent}
                      name={opponentName}
                      color={colors.opponent}
                      type={type}
                      value={rivalValue}
                    />
                  </Row>
                  <ComparisonBar viewerFraction={share} />
                </Column>
                {isAwaitingAnswer && (
                  <Notice
                    icon="hourglass-outline"
                    color={colors.opponent}
                    message={`Waiting for ${opponent ? opponentName : 'your opponent'} to accept.`}
                  />
                )}
                <StateBanner challenge={challenge} />
                <ProgressChart challenge={challenge} progress={data} />
              </>
            );
          }}
        </QueryView>
        {hasStarted && <GoalPaceNotice challenge={challenge} />}
        {hasStarted && <SourceList challenge={challenge} />}
        {challenge.description ? <Text>{challenge.description}</Text> : null}
        <RulesCard challenge={challenge} />
      </ScrollContent>
    </Screen>
  );
}

interface SideProps {
  user: UserSummary | undefined;
  name: string;
  color: string;
  type: ChallengeType;
  value: number | null;
}

function Side({ user, name, color, type, value }: SideProps) {
  const openAthlete = useOpenAthlete();
  return (
    <Touchable
      disabled={!user}
      onPress={() => user && openAthlete(user.id)}
      style={{ flex: 1.2, alignItems: 'center', gap: 2 }}
    >
      <Avatar user={user ?? null} size={68} ringColor={color} />
      <Text variant="bodyStrong" numberOfLines={1} style={{ maxWidth: '100%' }}>
        {name}
      </Text>
      <Stat {...splitChallengeValue(type, value)} variant="hero" align="center" />
    </Touchable>
  );
}

/** Returns the viewer's share of the bar, from 0 to 1. The better value has the larger share. */
function calculateShare(type: ChallengeType, value: number | null, rivalValue: number | null): number {
  if (!value || !rivalValue) return 0.5 + (value ? 0.5 : 0) - (rivalValue ? 0.5 : 0);
  return (type === 'bestTime' ? rivalValue : value) / (value + rivalValue);
}
