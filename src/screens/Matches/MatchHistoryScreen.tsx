import { type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import { useState } from 'react';
import { MatchRow } from '../../components/matches';
import { Chip, ChipRow, EmptyState, Gutter, Header, PagedList, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useMatchHistory } from '../../hooks/useMatches';
import { useAthleteProfile } from '../../hooks/useUsers';
import type { ScreenProps } from '../../routes';

export function MatchHistoryScreen({ route, navigation }: ScreenProps<'MatchHistory'>) {
  const { userId } = route.params;
  const isOwn = userId === useAccount().userId;
  const [sport, setSport] = useState<Sport>();
  const athlete = useAthleteProfile(userId).data;
  const history = useMatchHistory(userId, { sport });
  const title = athlete && !isOwn ? `${athlete.firstName}'s results` : 'Results';

  return (
    <Screen header={<Header title={title} />}>
      <Gutter>
        <ChipRow>
          <Chip label="All" isSelected={!sport} onPress={() => setSport(undefined)} />
          {athlete?.sports.map((entry) => (
            <Chip
              key={entry.sport}
              label={SPORT_CATALOGUE[entry.sport].label}
              sport={entry.sport}
              isSelected={entry.sport === sport}
              onPress={() => setSport(entry.sport)}
            />
          ))}
        </ChipRow>
      </Gutter>
      <PagedList
        query={history}
        getKey={(match) => match.id}
        renderItem={(match) => <MatchRow match={match} userId={userId} />}
        empty={
          <EmptyState
            icon="trophy"
            title="No results yet"
            message={
              isOwn
                ? 'Play a match and confirm the score to see it here.'
                : 'A result shows here when everyone in it shares their records with you.'
            }
            action={{
              label: isOwn ? 'Set up a match' : 'Invite to play',
              onPress: () => {
                const opponent =
                  athlete && !isOwn
                    ? { id: userId, displayName: athlete.displayName, avatarUrl: athlete.avatarUrl }
                    : undefined;
                navigation.push('MatchForm', { sport, opponent });
              },
            }}
          />
        }
      />
    </Screen>
  );
}
