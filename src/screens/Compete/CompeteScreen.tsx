import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { SectionedScreen } from '../../components/ui';
import type { TabRoutes } from '../../routes';
import { ChallengesHeaderAction, ChallengesSection } from '../Challenges/ChallengesSection';
import { MatchesHeaderAction, MatchesSection } from '../Matches/MatchesSection';
import { OpponentsHeaderAction, OpponentsSection } from '../Opponents/OpponentsSection';
import { RankingsHeaderAction, RankingsSection } from '../Rankings/RankingsSection';

const SECTIONS = [
  {
    value: 'challenges',
    label: 'Challenges',
    Content: ChallengesSection,
    HeaderAction: ChallengesHeaderAction,
  },
  { value: 'opponents', label: 'Opponents', Content: OpponentsSection, HeaderAction: OpponentsHeaderAction },
  { value: 'matches', label: 'Matches', Content: MatchesSection, HeaderAction: MatchesHeaderAction },
  { value: 'rankings', label: 'Rankings', Content: RankingsSection, HeaderAction: RankingsHeaderAction },
] as const;

export function CompeteScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Compete'>) {
  return (
    <SectionedScreen
      title="Compete"
      headerActions={<NotificationsButton />}
      sections={SECTIONS}
      selectedValue={route.params?.section}
      onSelect={(section) => navigation.setParams({ section })}
    />
  );
}
