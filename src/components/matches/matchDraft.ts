import {
  isActivitySport,
  isRaceFormat,
  type LevelRange,
  listSetFormats,
  MATCH_LIMITS,
  MATCH_TEAM_SIZES,
  SET_FORMAT_CATALOGUE,
  type SetFormat,
  type Sport,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import type { UserSport } from '../../models/user.model';
import type { MatchRoutes, RematchSettings } from '../../routes/match.routes';
import type { NewMatch } from '../../services/matches.service';
import type { VenueChoice } from '../venues/VenuePicker';

const DEFAULT_RACE_TEAM_COUNT = 4;

export interface LocationDraft {
  venue: VenueChoice | null;
  locationName: string;
  note: string;
}

export interface MatchDraft extends RematchSettings, LevelRange, LocationDraft {
  access: 'invite' | 'public';
  sport: Sport;
  /** The number of teams in a public race. */
  raceTeamCount: number;
  /** Null until the athlete picks a date, while the first suggested one applies. */
  scheduledAt: Date | null;
}

export type ChangeMatchDraft = (changes: Partial<MatchDraft>) => void;

/** Prefers a sport that both athletes play, and among those one that is not recorded by GPS. */
export function selectDefaultSport(ownSports: UserSport[], opponentSports: UserSport[] = []): Sport {
  const sports = ownSports.map(({ sport }) => sport);
  const sharedSports = sports.filter((sport) => opponentSports.some((entry) => entry.sport === sport));
  const candidates = sharedSports.length > 0 ? sharedSports : sports;
  return candidates.find((sport) => !isActivitySport(sport)) ?? candidates[0] ?? 'tennis';
}

export function createSetSettings(setFormat: SetFormat | undefined) {
  return {
    setFormat: setFormat ?? null,
    maxSetCount: setFormat ? SET_FORMAT_CATALOGUE[setFormat].maxSetCounts[0] : null,
  };
}

/** An invitation to one athlete starts as one against one, whatever the sport's usual team size. */
export function createSportSettings(sport: Sport, hasSingleOpponent: boolean) {
  return {
    sport,
    format: SPORT_CATALOGUE[sport].matchFormats[0],
    teamSize: hasSingleOpponent ? 1 : MATCH_TEAM_SIZES[sport][0],
    ...createSetSettings(listSetFormats(sport)[0]),
  };
}

export function createMatchDraft(
  params: NonNullable<MatchRoutes['MatchForm']>,
  defaultSport: Sport,
): MatchDraft {
  return {
    ...createSportSettings(params.sport ?? defaultSport, params.opponent !== undefined),
    access: params.access ?? 'invite',
    mode: 'competitive',
    teammates: [],
    opponents: params.opponent ? [params.opponent] : [],
    raceTeamCount: DEFAULT_RACE_TEAM_COUNT,
    minLevel: null,
    maxLevel: null,
    scheduledAt: params.scheduledAt ? new Date(params.scheduledAt) : null,
    venue: params.venue ?? null,
    locationName: params.locationName ?? '',
    note: '',
    ...params.rematch,
  };
}

export function getMaxOpponentCount({ format, access, teamSize, raceTeamCount }: MatchDraft): number {
  if (!isRaceFormat(format)) return teamSize;
  return (access === 'public' ? raceTeamCount : MATCH_LIMITS.raceTeamCount) - 1;
}

/** Applies the changes, and drops the athletes who no longer fit and a venue that lacks the new sport. */
export function applyDraftChanges(previous: MatchDraft, changes: Partial<MatchDraft>): MatchDraft {
  const draft = { ...previous, ...changes };
  const isVenueKept = draft.sport === previous.sport || draft.venue?.sports?.includes(draft.sport);
  return {
    ...draft,
    venue: isVenueKept ? draft.venue : null,
    teammates: draft.teammates.slice(0, draft.teamSize - 1),
    opponents: draft.opponents.slice(0, getMaxOpponentCount(draft)),
  };
}

export function toLocationFields({ venue, locationName, note }: LocationDraft) {
  return { venueId: venue?.id ?? null, locationName, note };
}

function listOpposingTeams(draft: MatchDraft): string[][] {
  const opponentIds = draft.opponents.map(({ id }) => id);
  if (!isRaceFormat(draft.format)) return [opponentIds];
  const teamCount = draft.access === 'public' ? getMaxOpponentCount(draft) : opponentIds.length;
  return Array.from({ length: teamCount }, (_, index) => opponentIds.slice(index, index + 1));
}

export function toNewMatch(draft: MatchDraft, organiserId: string, scheduledAt: Date): NewMatch {
  const { sport, format, setFormat, maxSetCount, mode, access, teamSize, minLevel, maxLevel } = draft;
  const ownTeam = [organiserId, ...draft.teammates.map(({ id }) => id)];
  return {
    sport,
    format,
    setFormat,
    maxSetCount,
    mode,
    access,
    teamSize,
    teams: [ownTeam, ...listOpposingTeams(draft)].map((memberIds) => ({ memberIds })),
    scheduledAt: scheduledAt.toISOString(),
    ...toLocationFields(draft),
    ...(access === 'public' && { minLevel, maxLevel }),
  };
}
