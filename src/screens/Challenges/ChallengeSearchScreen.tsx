import { useState } from 'react';
import {
  CardsSkeleton,
  Chip,
  Column,
  EmptyState,
  Gutter,
  Header,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import { useChallengeList } from '../../hooks/useChallenges';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { ChallengeCard } from './list/ChallengeCard';
import { ChallengeFilterSheet, type SearchFilter } from './list/ChallengeFilterSheet';

export function ChallengeSearchScreen({ navigation }: ScreenProps<'ChallengeSearch'>) {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useDebouncedValue(searchText.trim());
  const challenges = useChallengeList({ scope: 'open', ...filter, query: query || undefined });
  const filterCount = Object.values(filter).filter((value) => value !== undefined).length;

  const clearSearch = () => {
    setSearchText('');
    setFilter({});
  };
  const emptyState =
    query || filterCount > 0 ? (
      <EmptyState
        icon="search"
        title="No challenge matches"
        message="Try other words or fewer filters."
        action={{ label: 'Show all', onPress: clearSearch }}
      />
    ) : (
      <EmptyState
        icon="trophy"
        title="Nothing open right now"
        message="Start one, and let anyone join."
        action={{
          label: 'Create a challenge',
          icon: 'add',
          onPress: () => navigation.navigate('ChallengeForm'),
        }}
      />
    );

  return (
    <Screen
      header={
        <Header title="Open to join">
          <IconButton
            icon="key-outline"
            label="Join with a code"
            onPress={() => navigation.navigate('ChallengeCode')}
          />
        </Header>
      }
    >
      <Gutter style={{ paddingBottom: spacing.md }}>
        <Row gap={spacing.sm}>
          <Column flex={1}>
            <SearchField
              label="Search challenges"
              placeholder="Search"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          <Chip
            label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
            hasMenu
            isSelected={filterCount > 0}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      </Gutter>
      <PagedList
        query={challenges}
        gap={spacing.md}
        getKey={({ id }) => id}
        renderItem={(challenge) => <ChallengeCard challenge={challenge} />}
        skeleton={<CardsSkeleton heights={[150, 150, 150]} />}
        empty={emptyState}
      />
      <ChallengeFilterSheet
        isOpen={isSheetOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
