import { formatOrdinal, getFirstName } from '@outdo/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useAccount } from '../../hooks/useAccount';
import type { LeaderboardEntry, LeaderboardPage, ViewerEntry } from '../../models/leaderboard.model';
import type { UserSummary } from '../../models/user.model';
import { spacing } from '../../theme';
import {
  getVisibleData,
  loadNextPage,
  NextPageStatus,
  type PagedQueryState,
  type QueryState,
  QueryView,
  Row,
  RowsSkeleton,
  Skeleton,
  SkeletonBlock,
  useRefreshControl,
} from '../ui';
import { type FormatValue, LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE } from './Podium';

const ROW_TRANSITION = LinearTransition.duration(350);

interface LeaderboardProps {
  /** From `useLeaderboard`. */
  query: PagedQueryState<LeaderboardEntry> &
    QueryState<{ items: LeaderboardEntry[]; firstPage: LeaderboardPage }>;
  formatValue: FormatValue;
  /** A row's subtitle, such as "14 runs". */
  describeEntry?: (entry: LeaderboardEntry) => string | undefined;
  /** The pinned row's subtitle, such as "1.3 km to pass Inês". `rivalName` is a first name or an ordinal. */
  describeGap: (nextRank: NonNullable<ViewerEntry['nextRank']>, rivalName: string) => string;
  /** The pinned row's subtitle at rank 1, unless that rank is shared. */
  leaderText?: string;
  /** False for a filtered list, which does not start at the top. */
  hasPodium?: boolean;
  /** Scrolls with the list, inside the gutter. */
  header?: ReactElement;
  /** Shown under the vacant podium when there is no entry. */
  empty: ReactNode;
  onSelectUser?: (user: UserSummary) => void;
}

/** The leaderboard of challenges, rankings and segments. It fills its parent, and pins the viewer's row. */
export function Leaderboard({
  query,
  formatValue,
  describeEntry,
  describeGap,
  leaderText = "You're in the lead",
  hasPodium = true,
  header,
  empty,
  onSelectUser,
}: LeaderboardProps) {
  const { userId } = useAccount();
  const data = getVisibleData<{ items: LeaderboardEntry[]; firstPage: LeaderboardPage }>(query);
  const entries = removeRepeatedUsers(data?.items ?? []);
  const podiumEntries = hasPodium ? entries.slice(0, PODIUM_SIZE).filter(({ rank }) => rank !== null) : [];
  const viewerEntry = data?.firstPage.viewerEntry;

  const describeViewerEntry = ({ rank, nextRank }: ViewerEntry) => {
    if (rank === null) return 'Nothing counted yet';
    if (!nextRank) return entries.filter((entry) => entry.rank === 1).length > 1 ? 'Joint first' : leaderText;
    return describeGap(
      nextRank,
      nextRank.user ? getFirstName(nextRank.user.displayName) : formatOrdinal(nextRank.rank),
    );
  };

  const renderRow = ({ item: entry }: { item: LeaderboardEntry }) => {
    const { user } = entry;
    return (
      <LeaderboardRow
        entry={entry}
        viewerId={userId}
        formatValue={formatValue}
        subtitle={entry.value === null ? 'Nothing counted yet' : describeEntry?.(entry)}
        onPress={user && onSelectUser ? () => onSelectUser(user) : undefined}
      />
    );
  };

  return (
    <View style={{ flex: 1 }}>
      <Animated.FlatList
        data={entries.slice(podiumEntries.length)}
        renderItem={renderRow}
        keyExtractor={(entry, index) => entry.user?.id ?? `hidden-${index}`}
        itemLayoutAnimation={ROW_TRANSITION}
        ListHeaderComponent={
          <>
            {header}
            <QueryView query={query} skeleton={<LeaderboardSkeleton />}>
              {() => (
                <>
                  {hasPodium && (
                    <Podium entries={podiumEntries} formatValue={formatValue} onSelectUser={onSelectUser} />
                  )}
                  {entries.length === 0 && empty}
                </>
              )}
            </QueryView>
          </>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={0.5}
        refreshControl={useRefreshControl(query.refetch)}
        showsVerticalScrollIndicator={false}
        windowSize={7}
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg }}
      />
      {viewerEntry && (
        <View
          style={{ paddingHorizontal: spacing.gutter + 2, paddingTop: spacing.xs, paddingBottom: spacing.md }}
        >
          <LeaderboardRow
            isPinned
            entry={viewerEntry}
            viewerId={userId}
            formatValue={formatValue}
            subtitle={describeViewerEntry(viewerEntry)}
          />
        </View>
      )}
    </View>
  );
}

/** An athlete who drops across a page boundary between two requests is in both pages. */
function removeRepeatedUsers(entries: LeaderboardEntry[]): LeaderboardEntry[] {
  const lastEntryByUserId = new Map(entries.map((entry) => [entry.user?.id, entry]));
  return entries.filter((entry) => !entry.user || lastEntryByUserId.get(entry.user.id) === entry);
}

function LeaderboardSkeleton() {
  return (
    <>
      <Skeleton>
        <Row align="flex-end" justify="space-between" style={{ marginVertical: spacing.lg }}>
          {[130, 160, 120].map((height) => (
            <SkeletonBlock key={height} height={height} width="31%" />
          ))}
        </Row>
      </Skeleton>
      <RowsSkeleton rowCount={4} />
    </>
  );
}
