import { Header, ListCard, ListRow, Screen, ScrollContent, Text } from '../../components/ui';
import { useGateways } from '../../hooks/useAppContext';
import { colors } from '../../theme';

const CREDITS = [
  {
    icon: 'business-outline',
    title: 'Cities',
    subtitle: 'GeoNames, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'time-outline',
    title: 'Time zones',
    subtitle: 'Timezone Boundary Builder, from data © OpenStreetMap contributors, ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    icon: 'map-outline',
    title: 'Maps',
    subtitle: 'Google Maps Platform',
    url: 'https://www.google.com/help/terms_maps',
  },
  {
    icon: 'pulse-outline',
    title: 'Ratings',
    subtitle: 'Glicko-2, by Mark Glickman',
    url: 'https://www.glicko.net/glicko.html',
  },
  {
    icon: 'text-outline',
    title: 'Type',
    subtitle: 'Barlow Condensed and Inter, SIL Open Font License',
    url: 'https://openfontlicense.org',
  },
  {
    icon: 'shapes-outline',
    title: 'Icons',
    subtitle: 'Ionicons (MIT) and Material Design Icons (Apache 2.0)',
    url: 'https://icons.expo.fyi',
  },
] as const;

export function DataCreditsScreen() {
  const { links } = useGateways();
  return (
    <Screen header={<Header title="Data credits" />}>
      <ScrollContent>
        <Text color={colors.textSecondary}>Outdo is built on the work of these people and projects.</Text>
        <ListCard>
          {CREDITS.map(({ url, ...rowProps }) => (
            <ListRow key={url} {...rowProps} onPress={() => links.openUrl(url)} />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
