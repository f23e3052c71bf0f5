import {
  formatDuration,
  formatKilometres,
  getFirstName,
  isRaceFormat,
  type MatchFormat,
  type MatchMode,
  type MatchOutcome,
  type ScoreRules,
  SET_FORMAT_CATALOGUE,
  type Sport,
} from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { formatDay, formatTime, toDateTime } from './dates';

type MatchJson = ApiSchemas['Match'];
type UserSummary = ApiSchemas['UserSummary'];
type Team = Pick<ApiSchemas['MatchTeam'], 'members'> & { name?: string | null };

const FORMER_ATHLETE = 'Former athlete';
const EVENING_START_HOUR = 18;

export const MODE_LABELS: Record<MatchMode, string> = { competitive: 'Competitive', friendly: 'Friendly' };

export const FORMAT_LABELS: Record<MatchFormat, string> = {
  sets: 'Sets',
  goals: 'Most goals',
  points: 'Most points',
  rounds: 'Scored by round',
  time: 'Fastest time',
  distance: 'Longest distance',
};

export const OUTCOME_LABELS: Record<MatchOutcome, string> = {
  completed: 'Played to the end',
  unfinished: 'We ran out of time',
  retired: 'Someone retired',
  walkover: 'Walkover',
};

/** "Tonight, 19:30", "Tue 26 Jan, 18:00" */
export function formatMatchDate(date: Date): string {
  const day = formatDay(date);
  const isTonight = day === 'Today' && toDateTime(date).hour >= EVENING_START_HOUR;
  return `${isTonight ? 'Tonight' : day}, ${formatTime(date)}`;
}

export function getShortName(user: UserSummary | null | undefined, viewerId?: string): string {
  if (!user) return FORMER_ATHLETE;
  return user.id === viewerId ? 'You' : getFirstName(user.displayName);
}

/** "Sara Melo", "You & Ana", "Tom + 4", or the team's own name. */
export function describeTeam({ name, members }: Team, viewerId: string): string {
  const isViewer = (user: UserSummary | null) => Number(user?.id === viewerId);
  const users = members.map(({ user }) => user).sort((left, right) => isViewer(right) - isViewer(left));
  const [firstUser] = users;
  if (name) return name;
  if (users.length === 1 && firstUser && !isViewer(firstUser)) return firstUser.displayName;
  if (users.length <= 2) return users.map((user) => getShortName(user, viewerId)).join(' & ');
  return `${getShortName(firstUser, viewerId)} + ${users.length - 1}`;
}

/** Names one team, or several as one group. Returns an empty string for none. */
export function describeOpponents(opposingTeams: Team[], viewerId: string): string {
  const [firstTeam] = opposingTeams;
  if (firstTeam && opposingTeams.length === 1) return describeTeam(firstTeam, viewerId);
  return describeTeam({ members: opposingTeams.flatMap(({ members }) => members) }, viewerId);
}

export function describeSetCount(maxSetCount: number): string {
  return maxSetCount === 1 ? 'One set' : `Best of ${maxSetCount}`;
}

/** "Best of 3 sets", "Best of 3 · Match tiebreak", "Fastest time" */
export function describeFormat({ format, setFormat, maxSetCount }: ScoreRules): string {
  if (setFormat === null || maxSetCount === null) return FORMAT_LABELS[format];
  if (setFormat === 'standard' && maxSetCount > 1) return `Best of ${maxSetCount} sets`;
  const { label, maxSetCounts } = SET_FORMAT_CATALOGUE[setFormat];
  if (setFormat === 'standard') return describeSetCount(maxSetCount);
  return maxSetCounts.length === 1 ? label : `${describeSetCount(maxSetCount)} · ${label}`;
}

export function describeTeamSize(format: MatchFormat, teamSize: number): string {
  if (format === 'sets' && teamSize <= 2) return teamSize === 1 ? 'Singles' : 'Doubles';
  return `${teamSize} v ${teamSize}`;
}

/** "Riverside Padel · Court 2", or an empty string. */
export function describeLocation({ venue, locationName }: Pick<MatchJson, 'venue' | 'locationName'>): string {
  return [venue?.name, locationName].filter(Boolean).join(' · ');
}

/** Swimmers count in metres; runners and riders in kilometres. */
export function getRaceDistanceUnit(sport: Sport): 'm' | 'km' {
  return sport === 'swimming' ? 'm' : 'km';
}

/** Formats a team's total, with the unit of a distance. */
export function formatScoreTotal(
  { format, sport }: Pick<MatchJson, 'format' | 'sport'>,
  total: number,
): string {
  if (format === 'time') return formatDuration(total);
  if (format !== 'distance') return String(total);
  return getRaceDistanceUnit(sport) === 'm' ? `${total} m` : `${Number(formatKilometres(total, 3))} km`;
}

/** The score from one team's side: "6–4 6–3", "2–2", "25:30". */
export function formatScoreLine(
  match: Pick<MatchJson, 'sport' | 'format' | 'score' | 'outcome'>,
  teamIndex: number,
): string {
  const own = match.score[teamIndex];
  const other = match.score[teamIndex === 0 ? 1 : 0];
  if (match.outcome === 'walkover') return 'Walkover';
  if (!own || !other || own.periods.length === 0) return 'Did not finish';
  if (isRaceFormat(match.format)) return formatScoreTotal(match, own.total);
  if (match.format !== 'sets') return `${own.total}–${other.total}`;
  return own.periods.map((games, setIndex) => `${games}–${other.periods[setIndex]}`).join(' ');
}
