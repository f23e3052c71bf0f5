import { SPORT_CATALOGUE } from '@outdo/domain';
import type { ReactNode } from 'react';
import type { Athlete } from '../../models/user.model';
import { Avatar, ListRow } from '../ui';

const LISTED_SPORT_COUNT = 2;

/** "Lisbon · Run, Tennis +2" */
export function describeAthlete({ cityName, sports }: Pick<Athlete, 'cityName' | 'sports'>): string {
  const labels = sports
    .slice(0, LISTED_SPORT_COUNT)
    .map(({ sport }) => SPORT_CATALOGUE[sport].label)
    .join(', ');
  const otherCount = sports.length - LISTED_SPORT_COUNT;
  return [cityName, otherCount > 0 ? `${labels} +${otherCount}` : labels].filter(Boolean).join(' · ');
}

export function AthleteRow({
  athlete,
  isCompact,
  trailing,
  onPress,
}: {
  athlete: Athlete;
  /** Omits the sports and shrinks the avatar, to leave width for two buttons in `trailing`. */
  isCompact?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}) {
  return (
    <ListRow
      leading={<Avatar user={athlete} size={isCompact ? 36 : 44} />}
      title={athlete.displayName}
      subtitle={isCompact ? (athlete.cityName ?? undefined) : describeAthlete(athlete)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
