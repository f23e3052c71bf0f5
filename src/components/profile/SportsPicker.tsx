import { type Sport, SPORT_CATALOGUE, SPORTS, LEVEL_LABELS, LEVELS } from '@outdo/domain';
import type { UserSport } from '../../models/user.model';
import { Card, Column, CoverArt, Icon, Row, SegmentedControl, SportIcon, Text, Touchable } from '../ui';
import { colors, radii, spacing, sportThemes } from '../../theme';

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));

interface SportsProps {
  value: UserSport[];
  onChange: (sports: UserSport[]) => void;
}

/** A grid of every sport. A newly picked sport starts at the middle level. */
export function SportsPicker({ value, onChange }: SportsProps) {
  const isPicked = (sport: Sport) => value.some((entry) => entry.sport === sport);
  const toggleSport = (sport: Sport) =>
    onChange(
      isPicked(sport)
        ? value.filter((entry) => entry.sport !== sport)
        : [...value, { sport, level: 'intermediate' }],
    );
  return (
    <Row isWrapping gap={10} align="stretch">
      {SPORTS.map((sport) => (
        <SportOption
          key={sport}
          sport={sport}
          isPicked={isPicked(sport)}
          onPress={() => toggleSport(sport)}
        />
      ))}
    </Row>
  );
}

function SportOption({ sport, isPicked, onPress }: { sport: Sport; isPicked: boolean; onPress: () => void }) {
  const { color } = sportThemes[sport];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      onPress={onPress}
      style={{
        flexBasis: '40%',
        flexGrow: 1,
        minHeight: 80,
        padding: spacing.md,
        justifyContent: 'space-between',
        overflow: 'hidden',
        borderRadius: radii.card,
        borderWidth: 2,
        borderColor: isPicked ? color : colors.border,
      }}
    >
      <CoverArt sport={sport} />
      <Row justify="space-between">
        <SportIcon sport={sport} size={24} />
        {isPicked && <Icon name="checkmark-circle" size={22} />}
      </Row>
      <Text variant="cardTitleSmall" numberOfLines={1}>
        {SPORT_CATALOGUE[sport].label}
      </Text>
    </Touchable>
  );
}

/** The level in each picked sport, with its description. */
export function LevelsPicker({ value, onChange }: SportsProps) {
  return (
    <Column gap={spacing.md}>
      {value.map(({ sport, level }) => (
        <Card key={sport} gap={10} padding={spacing.md}>
          <Row gap={spacing.sm}>
            <SportIcon sport={sport} size={22} />
            <Text variant="cardTitleSmall">{SPORT_CATALOGUE[sport].label}</Text>
          </Row>
          <SegmentedControl
            options={LEVEL_OPTIONS}
            value={level}
            onChange={(newLevel) =>
              onChange(value.map((entry) => (entry.sport === sport ? { sport, level: newLevel } : entry)))
            }
          />
          <Text variant="secondary">{SPORT_CATALOGUE[sport].levelDescriptions[level]}</Text>
        </Card>
      ))}
    </Column>
  );
}
