import { LEVEL_LABELS, SPORT_CATALOGUE } from '@outdo/domain';
import { useState } from 'react';
import { PublicMatchCard } from '../../components/matches';
import {
  Button,
  CardsSkeleton,
  Chip,
  ChipRow,
  EmptyState,
  Gutter,
  Header,
  IconButton,
  PagedList,
  Screen,
} from '../../components/ui';
import { usePublicMatches } from '../../hooks/useMatches';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import {
  DAY_LABELS,
  DAY_OPTIONS,
  type PublicMatchSelection,
  toPublicMatchFilter,
  UNFILTERED_SELECTION,
} from './list/publicMatchFilter';
import { PublicMatchFilterSheet } from './list/PublicMatchFilterSheet';

export function PublicMatchListScreen({ route, navigation }: ScreenProps<'PublicMatchList'>) {
  const [selection, setSelection] = useState<PublicMatchSelection>({
    sport: route.params?.sport ?? 'own',
    level: 'own',
    day: null,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matches = usePublicMatches(toPublicMatchFilter(selection, new Date()));

  const changeSelection = (changes: Partial<PublicMatchSelection>) =>
    setSelection({ ...selection, ...changes });
  const { sport, level, day } = selection;
  const singleSport = sport && sport !== 'own' ? sport : undefined;
  const isFiltered = Boolean(sport ?? level ?? day);

  return (
    <Screen
      header={
        <Header title="Open games">
          <IconButton icon="options-outline" label="Filters" onPress={() => setIsSheetOpen(true)} />
        </Header>
      }
      footer={
        <Button
          label="Post a game"
          icon="megaphone-outline"
          flex={1}
          onPress={() => navigation.push('MatchForm', { access: 'public', sport: singleSport })}
        />
      }
    >
      <Gutter>
        <ChipRow>
          <Chip
            label={singleSport ? SPORT_CATALOGUE[singleSport].label : 'My sports'}
            sport={singleSport}
            isSelected={sport !== null}
            onPress={() => changeSelection({ sport: sport ? null : 'own' })}
          />
          <Chip
            label={level && level !== 'own' ? LEVEL_LABELS[level] : 'My level'}
            isSelected={level !== null}
            onPress={() => changeSelection({ level: level ? null : 'own' })}
          />
          {DAY_OPTIONS.map((option) => (
            <Chip
              key={option}
              label={DAY_LABELS[option]}
              isSelected={day === option}
              onPress={() => changeSelection({ day: day === option ? null : option })}
            />
          ))}
        </ChipRow>
      </Gutter>
      <PagedList
        query={matches}
        gap={spacing.md}
        getKey={(match) => match.id}
        renderItem={(match) => <PublicMatchCard key={match.id} match={match} />}
        skeleton={<CardsSkeleton heights={[192, 192, 192]} />}
        empty={
          <EmptyState
            icon="megaphone"
            sports={['padel', 'tennis', 'football']}
            title="No open games"
            message={
              isFiltered
                ? 'Nothing near you fits these filters. Widen them, or post your own game.'
                : 'Post the first one, and athletes near you can join.'
            }
          >
            {isFiltered && (
              <Button
                label="Clear filters"
                variant="secondary"
                isSmall
                onPress={() => setSelection(UNFILTERED_SELECTION)}
              />
            )}
          </EmptyState>
        }
      />
      <PublicMatchFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selection={selection}
        onChange={changeSelection}
      />
    </Screen>
  );
}
