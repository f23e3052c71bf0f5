import { isActivitySport, type RankingMetric, SPORT_CATALOGUE } from '@outdo/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { AthleteActionsSheet } from '../../components/athletes';
import { Leaderboard } from '../../components/leaderboard';
import { SportChip } from '../../components/opponents';
import { CitySheet } from '../../components/profile/CityPicker';
import { Chip, ChipRow, EmptyState, Gutter, IconButton, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useOpponentSearch } from '../../hooks/useOpponentSearch';
import { useRanking } from '../../hooks/useRanking';
import { useScreenSize } from '../../hooks/useScreenSize';
import type { City, UserSummary } from '../../models/user.model';
import { spacing } from '../../theme';
import { toDateTime } from '../../utils/dates';
import { RankingExplanationSheet } from './components/RankingExplanationSheet';
import { SeasonChip } from './components/SeasonChip';
import { UnrankedViewerRow } from './components/UnrankedViewerRow';
import { getRankingText } from './rankingText';

const METRIC_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'points', label: 'Race points' },
] as const;

export function RankingsSection() {
  const currentUser = useCurrentUser();
  const { sport, setSport } = useOpponentSearch();
  const [pickedCity, setPickedCity] = useState<City | null>(null);
  const [pickedSeason, setPickedSeason] = useState<number | null>(null);
  const [pickedMetric, setPickedMetric] = useState<RankingMetric>('distance');
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);

  const city = pickedCity ?? currentUser.city;
  const cityName = city?.name ?? 'your city';
  const currentSeason = toDateTime(new Date(), city?.timeZone).year;
  const season = pickedSeason ?? currentSeason;
  const metric = isActivitySport(sport) ? pickedMetric : 'points';
  const query = useRanking({ sport, metric, cityId: city?.id, season });
  const isShortScreen = useScreenSize().isShort;
  const canEnter = season === currentSeason && city?.id === currentUser.cityId;

  return (
    <>
      <Gutter style={{ paddingBottom: spacing.xs }}>
        <ChipRow>
          <SportChip value={sport} onChange={setSport} />
          <Chip
            hasMenu
            icon="location-outline"
            label={cityName}
            accessibilityLabel={`City: ${cityName}`}
            onPress={() => setIsCitySheetOpen(true)}
          />
          <SeasonChip value={season} currentSeason={currentSeason} onChange={setPickedSeason} />
        </ChipRow>
      </Gutter>
      <Leaderboard
        key={`${metric}:${sport}:${city?.id}:${season}`}
        query={query}
        {...getRankingText(metric, sport, season < currentSeason)}
        leaderText={season === currentSeason ? `Top of ${cityName}` : `You won the ${season} season`}
        header={
          isActivitySport(sport) ? (
            <View style={{ paddingBottom: spacing.md }}>
              <SegmentedControl options={METRIC_OPTIONS} value={metric} onChange={setPickedMetric} />
            </View>
          ) : undefined
        }
        empty={
          <EmptyState
            isCompact
            icon="podium-outline"
            title={season === currentSeason ? 'The top spot is free' : 'Nobody was ranked'}
            message={`${cityName} has no ${metric === 'points' ? `confirmed competitive ${SPORT_CATALOGUE[sport].label.toLowerCase()} result` : `public ${sport}`} in ${season}.`}
          />
        }
        hasPodium={!isShortScreen || query.data?.items.length !== 0}
        onSelectUser={setSelectedUser}
      />
      {canEnter && query.data?.firstPage.viewerEntry === null && (
        <UnrankedViewerRow metric={metric} sport={sport} />
      )}
      <CitySheet
        isOpen={isCitySheetOpen}
        value={city}
        onChange={setPickedCity}
        onClose={() => setIsCitySheetOpen(false)}
      />
      <AthleteActionsSheet user={selectedUser} sport={sport} onClose={() => setSelectedUser(null)} />
    </>
  );
}

export function RankingsHeaderAction() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label="How rankings work"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RankingExplanationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
