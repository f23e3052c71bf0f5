import { type Sport, SPORT_CATALOGUE } from '@outdo/domain';

/** The sport whose cover art and colour represent the venue. */
export function getMainSport({ sports }: { sports: Sport[] }): Sport {
  return sports[0] ?? 'tennis';
}

export function formatSports({ sports }: { sports: Sport[] }): string {
  return sports.map((sport) => SPORT_CATALOGUE[sport].label).join(', ');
}
