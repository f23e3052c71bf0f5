import { formatCount, isChallengeGoalReached } from '@outdo/domain';
import { type ReactElement, useState } from 'react';
import { AthleteActionsSheet } from '../../../components/athletes';
import { formatGap, getSourceNoun, splitChallengeValue } from '../../../components/challenges/challengeText';
import { Leaderboard } from '../../../components/leaderboard';
import { Chip, ChipRow, Column, EmptyState } from '../../../components/ui';
import { useChallengeLeaderboard } from '../../../hooks/useChallenges';
import type { ChallengeDetail } from '../../../models/challenge.model';
import type { UserSummary } from '../../../models/user.model';
import type { LeaderboardScope } from '../../../services/challenges.service';
import { spacing } from '../../../theme';

const SCOPES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'following', label: 'Following' },
  { value: 'aroundMe', label: 'Around me' },
] as const;

const EMPTY_TEXTS = {
  everyone: { title: 'Nobody is in yet', message: 'Join, and the top step is yours to take.' },
  following: { title: 'Nobody you follow is in', message: 'Join, and invite them.' },
};

export function LeaderboardTab({
  challenge,
  heading,
}: {
  challenge: ChallengeDetail;
  heading: ReactElement;
}) {
  const { type, hasEnded } = challenge;
  const [scope, setScope] = useState<LeaderboardScope>('everyone');
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const query = useChallengeLeaderboard(challenge.id, scope);

  const describeEntry = ({ sourceCount, value }: { sourceCount: number; value: number | null }) => {
    const facts = [
      type !== 'matchWins' && formatCount(sourceCount, getSourceNoun(challenge)),
      isChallengeGoalReached(challenge, value) && 'goal reached',
    ];
    return facts.filter(Boolean).join(' · ');
  };
  const describeGap = ({ gap }: { gap: number }, rivalName: string) =>
    `${formatGap(type, gap)} ${hasEnded || type !== 'distanceTotal' ? 'behind' : 'to pass'} ${rivalName}`;

  return (
    <>
      <Leaderboard
        query={query}
        formatValue={(value) => splitChallengeValue(type, value)}
        describeEntry={describeEntry}
        describeGap={describeGap}
        leaderText={challenge.isWinner ? 'You won' : undefined}
        hasPodium={scope === 'everyone'}
        onSelectUser={setSelectedUser}
        empty={
          <EmptyState isCompact icon="people" {...EMPTY_TEXTS[scope === 'following' ? scope : 'everyone']} />
        }
        header={
          <Column gap={spacing.sm} style={{ paddingVertical: spacing.xs }}>
            {heading}
            <ChipRow>
              {SCOPES.filter(({ value }) => value !== 'aroundMe' || challenge.isJoined).map(
                ({ value, label }) => (
                  <Chip
                    key={value}
                    label={label}
                    isSelected={value === scope}
                    onPress={() => setScope(value)}
                  />
                ),
              )}
            </ChipRow>
          </Column>
        }
      />
      <AthleteActionsSheet
        user={selectedUser}
        sport={challenge.sport}
        onClose={() => setSelectedUser(null)}
      />
    </>
  );
}
