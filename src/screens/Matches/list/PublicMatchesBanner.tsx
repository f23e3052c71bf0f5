import { formatCount } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { Card, Column, CoverArt, Icon, Row, Text } from '../../../components/ui';
import type { Match } from '../../../models/match.model';
import { spacing } from '../../../theme';
import { formatMatchDate } from '../../../utils/matchText';

function describeMatches(matches: Match[] | undefined, hasMore: boolean): string {
  if (!matches) return 'Games near you that need a player';
  const [nextMatch] = matches;
  if (!nextMatch) return 'None near you yet. Post the first.';
  const count = hasMore ? `${matches.length}+ games` : formatCount(matches.length, 'game');
  return `${count} near you · ${formatMatchDate(nextMatch.scheduledAt)}`;
}

export function PublicMatchesBanner({
  matches,
  hasMore,
}: {
  matches: Match[] | undefined;
  hasMore: boolean;
}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('PublicMatchList')}>
      <CoverArt sport={matches?.[0]?.sport ?? 'padel'} />
      <Row gap={spacing.md}>
        <Column flex={1}>
          <Text variant="cardTitle">Open games</Text>
          <Text variant="secondaryStrong">{describeMatches(matches, hasMore)}</Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
