import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFollowList } from '../../hooks/useFollows';
import { useAthleteSearch } from '../../hooks/useUsers';
import type { Athlete, UserSummary } from '../../models/user.model';
import { colors, spacing } from '../../theme';
import { ShowMoreButton } from '../queries/ShowMoreButton';
import {
  Avatar,
  Chip,
  ChipGroup,
  Column,
  EmptyState,
  Icon,
  ListRow,
  QueryView,
  RowsSkeleton,
  SearchField,
  Text,
  Touchable,
} from '../ui';
import { describeAthlete } from './AthleteRow';

interface AthletePickerProps {
  value: UserSummary[];
  onChange: (users: UserSummary[]) => void;
  /** Athletes who cannot be picked, such as those who are already in. */
  excludedIds?: string[];
  /** With 1, picking another athlete replaces the picked one. */
  maxCount?: number;
  /** Listed above the followed athletes, such as recent opponents. */
  extraGroup?: { title: string; users: UserSummary[] };
}

/** Picks athletes among those followed or by name. It does not scroll: put it in a sheet or `ScrollContent`. */
export function AthletePicker({
  value,
  onChange,
  excludedIds = [],
  maxCount = Infinity,
  extraGroup,
}: AthletePickerProps) {
  const { userId } = useAccount();
  const [query, setQuery] = useState('');
  const searchText = useDebouncedValue(query.trim());
  const following = useFollowList(userId, 'following');
  const searchResults = useAthleteSearch({ query: searchText }, searchText !== '');
  const athletes = searchText ? searchResults : following;
  const extraUsers = searchText
    ? []
    : (extraGroup?.users ?? []).filter(({ id }) => !excludedIds.includes(id));

  const isPicked = (user: UserSummary) => value.some(({ id }) => id === user.id);
  const toggleUser = ({ id, displayName, avatarUrl }: UserSummary) => {
    const otherUsers = value.filter((user) => user.id !== id);
    if (otherUsers.length < value.length) onChange(otherUsers);
    else onChange([...otherUsers, { id, displayName, avatarUrl }].slice(-maxCount));
  };
  const renderUser = (user: UserSummary | Athlete) => (
    <Touchable
      key={user.id}
      role="checkbox"
      aria-label={user.displayName}
      aria-checked={isPicked(user)}
      onPress={() => toggleUser(user)}
    >
      <ListRow
        leading={<Avatar user={user} />}
        title={user.displayName}
        subtitle={'sports' in user ? describeAthlete(user) : undefined}
        trailing={
          <Icon
            name={isPicked(user) ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isPicked(user) ? colors.accent : colors.textSecondary}
          />
        }
      />
    </Touchable>
  );

  return (
    <Column gap={spacing.md}>
      <SearchField label="Search athletes" value={query} onChangeText={setQuery} />
      {value.length > 0 && (
        <ChipGroup>
          {value.map((user) => (
            <Chip
              key={user.id}
              label={user.displayName}
              accessibilityLabel={`Remove ${user.displayName}`}
              icon="close"
              onPress={() => toggleUser(user)}
            />
          ))}
        </ChipGroup>
      )}
      {extraUsers.length > 0 && (
        <Column>
          <Text variant="label">{extraGroup?.title}</Text>
          {extraUsers.map(renderUser)}
        </Column>
      )}
      <QueryView query={athletes} skeleton={<RowsSkeleton rowCount={4} />} isCompact>
        {({ items }) => {
          const listedAthletes = items.filter(
            ({ id }) => !excludedIds.includes(id) && !extraUsers.some((user) => user.id === id),
          );
          if (listedAthletes.length > 0)
            return (
              <Column>
                <Text variant="label">{searchText ? 'Results' : 'Following'}</Text>
                {listedAthletes.map(renderUser)}
              </Column>
            );
          if (searchText)
            return (
              <EmptyState
                isCompact
                icon="search"
                title="Nobody by that name"
                message="Check the spelling, or try their last name."
              />
            );
          return (
            extraUsers.length === 0 && (
              <EmptyState
                isCompact
                icon="people"
                title="Search by name"
                message="Athletes you follow are listed here too."
              />
            )
          );
        }}
      </QueryView>
      <ShowMoreButton query={athletes} />
    </Column>
  );
}
