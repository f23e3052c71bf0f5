import {
  formatKilometres,
  formatPace,
  formatSpeed,
  isActivitySport,
  LEVEL_LABELS,
  type MatchResult,
  type ReasonType,
} from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { ResultBadge } from '../../../components/opponents';
import { Column, Icon, type IconName, Pill, Row, Stat, Text, Touchable } from '../../../components/ui';
import { countRecordMatches } from '../../../models/opponent.model';
import { colors, spacing, sportThemes } from '../../../theme';
import { EVENNESS_LABELS, formatRecordAgainstViewer } from '../suggestionText';
import type { SuggestionProps } from './SuggestionActions';

const RESULT_SLOT_COUNT = 5;

const REASON_ICONS: Record<ReasonType, IconName> = {
  winChance: 'git-compare-outline',
  pace: 'speedometer-outline',
  level: 'podium-outline',
  availability: 'calendar-outline',
  connections: 'people-outline',
  location: 'location-outline',
};

export function EvennessPill({ sport, suggestion: { evenness } }: SuggestionProps) {
  const label = EVENNESS_LABELS[evenness];
  return evenness === 'even' ? (
    <Pill label={label} variant="solid" color={sportThemes[sport].color} />
  ) : (
    <Pill label={label} variant="dark" />
  );
}

export function SuggestionReasons({
  sport,
  suggestion,
  isCompact,
}: SuggestionProps & { isCompact?: boolean }) {
  return (
    <Column gap={isCompact ? 6 : 10}>
      {suggestion.reasons.map(({ type, text }) => (
        <Row key={type} gap={10}>
          <Icon name={REASON_ICONS[type]} size={isCompact ? 16 : 19} color={sportThemes[sport].color} />
          <Text variant={isCompact ? 'secondary' : 'body'} color={colors.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** The rating or pace, the record against the viewer, and the last results or the weekly distance. */
export function SuggestionStats({ sport, suggestion, isCompact }: SuggestionProps & { isCompact?: boolean }) {
  const navigation = useNavigation();
  const { user, record, training, recentResults } = suggestion;
  const variant = isCompact ? 'cardTitleSmall' : 'cardTitle';
  return (
    <Row justify="space-between" align="flex-end" isWrapping gap={spacing.sm}>
      <Stat {...getStrengthStat({ sport, suggestion })} variant={variant} />
      {countRecordMatches(record) > 0 ? (
        <Touchable
          aria-label={`${formatRecordAgainstViewer(record)} against you. Open head to head`}
          hitSlop={spacing.sm}
          onPress={() => navigation.dispatch(StackActions.push('HeadToHead', { userId: user.id, sport }))}
        >
          <Stat value={formatRecordAgainstViewer(record)} label="Vs you ›" variant={variant} />
        </Touchable>
      ) : (
        <Stat value="0–0" label="Vs you" variant={variant} color={colors.textSecondary} />
      )}
      {training ? (
        <Stat
          value={formatKilometres(training.weeklyDistanceM, training.weeklyDistanceM < 10_000 ? 1 : 0)}
          unit="km"
          label="Per week"
          variant={variant}
        />
      ) : (
        <RecentResults results={recentResults} badgeSize={isCompact ? 17 : 19} />
      )}
    </Row>
  );
}

function getStrengthStat({ sport, suggestion }: SuggestionProps): {
  value: string | number;
  unit?: string;
  label: string;
} {
  const { training, level, rating, isRatingProvisional } = suggestion;
  if (!isActivitySport(sport))
    return { value: rating, label: isRatingProvisional ? 'Provisional' : 'Rating' };
  if (!training) return { value: LEVEL_LABELS[level], label: 'Level' };
  return sport === 'run'
    ? { value: formatPace(1000 / training.speedMps), unit: '/km', label: 'Recent pace' }
    : { value: formatSpeed(training.speedMps), unit: 'km/h', label: 'Recent speed' };
}

function RecentResults({ results, badgeSize }: { results: MatchResult[]; badgeSize: number }) {
  return (
    <Column
      accessible
      role="img"
      aria-label={`Last results: ${results.join(', ') || 'none to show'}`}
      gap={5}
    >
      <Row gap={3}>
        {Array.from({ length: RESULT_SLOT_COUNT }, (_, index) => (
          <ResultBadge key={index} result={results[index]} size={badgeSize} />
        ))}
      </Row>
      <Text variant="label">Last five</Text>
    </Column>
  );
}
