import type { Sport } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { SportChip } from '../../../components/opponents';
import { Button, Chip, Column, Icon, Row, Text } from '../../../components/ui';
import { usePublicMatches } from '../../../hooks/useMatches';
import { useOpponentSearch } from '../../../hooks/useOpponentSearch';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { DEFAULT_FILTERS } from '../../../store/opponentSearch.store';
import { colors, spacing } from '../../../theme';
import { describeFilters } from '../opponentFilters';

/** The chip offers the layout that is not shown. */
const LAYOUT_TOGGLES = {
  cards: { icon: 'list', label: 'List' },
  list: { icon: 'albums-outline', label: 'Cards' },
} as const;

export function SearchBar() {
  const { sport, setSport, layout, toggleLayout, filters, setFilters } = useOpponentSearch();
  const { isNarrow } = useScreenSize();
  const layoutToggle = LAYOUT_TOGGLES[layout];
  const filterDescription = describeFilters(filters);

  return (
    <Column style={{ paddingBottom: spacing.xs }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter }}
      >
        <SportChip value={sport} onChange={setSport} />
        <PublicMatchesChip sport={sport} />
        <Row justify="flex-end" style={{ flexGrow: 1 }}>
          <Chip
            icon={isNarrow ? undefined : layoutToggle.icon}
            label={layoutToggle.label}
            onPress={toggleLayout}
          />
        </Row>
      </ScrollView>
      {filterDescription !== '' && (
        <Row gap={spacing.sm} style={{ paddingLeft: spacing.gutter, marginBottom: -spacing.xs }}>
          <Icon name="options-outline" size={16} color={colors.accent} />
          <Text variant="secondaryStrong" numberOfLines={2} style={{ flex: 1 }}>
            {filterDescription}
          </Text>
          <Button label="Clear" variant="text" isSmall onPress={() => setFilters(DEFAULT_FILTERS)} />
        </Row>
      )}
    </Column>
  );
}

function PublicMatchesChip({ sport }: { sport: Sport }) {
  const navigation = useNavigation();
  const { data, hasNextPage } = usePublicMatches({ sport });
  const matchCount = data?.items.length ?? 0;
  const title = useScreenSize().isNarrow ? 'Games' : 'Open games';
  const label = matchCount > 0 ? `${title} · ${matchCount}${hasNextPage ? '+' : ''}` : title;
  return <Chip label={label} onPress={() => navigation.navigate('PublicMatchList', { sport })} />;
}
