import { isActivitySport, type Sport, SPORT_CATALOGUE } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { TYPE_LABELS } from '../../../components/challenges/challengeText';
import { SportTile } from '../../../components/challenges/SportTile';
import { ListCard, ListRow } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import type { ChallengeTemplate } from '../../../routes/challenge.routes';

const TEMPLATE_COUNT = 4;

const ACTIVITY_TEMPLATES: ChallengeTemplate[] = [
  { title: '100 km in 30 days', sport: 'run', type: 'distanceTotal', targetValue: 100_000, dayCount: 30 },
  { title: 'Fastest 5 km in 7 days', sport: 'run', type: 'bestTime', targetValue: 5000, dayCount: 7 },
  { title: '500 km in 30 days', sport: 'ride', type: 'distanceTotal', targetValue: 500_000, dayCount: 30 },
  { title: 'Fastest 20 km in 7 days', sport: 'ride', type: 'bestTime', targetValue: 20_000, dayCount: 7 },
];

function listSportTemplates(sport: Sport): ChallengeTemplate[] {
  if (isActivitySport(sport)) return ACTIVITY_TEMPLATES.filter((template) => template.sport === sport);
  return [{ title: '5 wins in 30 days', sport, type: 'matchWins', targetValue: 5, dayCount: 30 }];
}

/** Templates of the athlete's own sports come first. */
export function TemplateList() {
  const navigation = useNavigation();
  const sports = new Set<Sport>([...useCurrentUser().sports.map(({ sport }) => sport), 'run']);
  return (
    <ListCard>
      {[...sports]
        .flatMap(listSportTemplates)
        .slice(0, TEMPLATE_COUNT)
        .map((template) => (
          <ListRow
            key={`${template.sport} ${template.title}`}
            leading={<SportTile sport={template.sport} />}
            title={template.title}
            subtitle={`${SPORT_CATALOGUE[template.sport].label} · ${TYPE_LABELS[template.type]}`}
            onPress={() => navigation.navigate('ChallengeForm', { template })}
          />
        ))}
    </ListCard>
  );
}
