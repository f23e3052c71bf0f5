import { SPORT_CATALOGUE } from '@outdo/domain';
import type { ReactNode } from 'react';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Athlete } from '../../models/user.model';
import { Avatar, ListRow } from '../ui';

/** "Lisbon · Run, Tennis +2" */
export function describeAthlete(
  { cityName, sports }: Pick<Athlete, 'cityName' | 'sports'>,
  listedSportCount = 2,
): string {
  const labels = sports
    .slice(0, listedSportCount)
    .map(({ sport }) => SPORT_CATALOGUE[sport].label)
    .join(', ');
  const otherCount = sports.length - listedSportCount;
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
  const description = describeAthlete(athlete, useIsNarrowWindow() ? 1 : 2);
  return (
    <ListRow
      leading={<Avatar user={athlete} size={isCompact ? 36 : 44} />}
      title={athlete.displayName}
      subtitle={isCompact ? (athlete.cityName ?? undefined) : description}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
