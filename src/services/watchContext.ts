import {
  getSetRule,
  HOUR_MS,
  MATCH_LIMITS,
  MAX_PERIOD_VALUES,
  type ScoreRules,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import type { Match } from '../models/match.model';
import type { Booking } from '../models/venue.model';
import {
  type PhoneContext,
  type ScoringRules,
  type UpcomingItem,
  WATCH_PROTOCOL_VERSION,
} from '../models/watch.model';
import { describeFormat, describeLocation, describeOpponents, describeTeam } from '../utils/matchText';

const MAX_UPCOMING_COUNT = 5;
/** A match stays on the watch after its start, which is when the scorer is needed. */
const MATCH_EXPIRY_DELAY_MS = 4 * HOUR_MS;

export function encodePhoneContext(fields: Omit<PhoneContext, 'version' | 'sentTimeMs'>): string {
  const context: PhoneContext = { version: WATCH_PROTOCOL_VERSION, sentTimeMs: Date.now(), ...fields };
  return JSON.stringify(context);
}

/** Returns the user's next accepted matches and active bookings, earliest first. */
export function listUpcomingItems(matches: Match[], bookings: Booking[], userId: string): UpcomingItem[] {
  const items = [
    ...matches
      .filter((match) => match.state === 'scheduled' && match.findMember(userId)?.hasAccepted)
      .map((match) => createMatchItem(match, userId)),
    ...bookings.map(createBookingItem),
  ];
  return [...new Map(items.map((item) => [item.id, item])).values()]
    .filter(({ expiryTimeMs }) => expiryTimeMs > Date.now())
    .sort((left, right) => left.startTimeMs - right.startTimeMs)
    .slice(0, MAX_UPCOMING_COUNT);
}

export function createScoringRules(
  { format, setFormat, maxSetCount }: ScoreRules,
  teamNames: string[],
  ownTeamIndex: number,
): ScoringRules {
  return {
    teamNames,
    ownTeamIndex,
    setRules:
      setFormat && maxSetCount
        ? Array.from({ length: maxSetCount }, (_, setIndex) => getSetRule(setFormat, maxSetCount, setIndex))
        : [],
    roundScores: format === 'rounds' ? { winner: 10, loser: 9 } : null,
    increments: format === 'points' ? [1, 2, 3] : [1],
    allowsDraw: format !== 'points',
    maxPeriodValue: MAX_PERIOD_VALUES[format],
    maxPeriodCount: MATCH_LIMITS.periodCount,
  };
}

function createMatchItem(match: Match, userId: string): UpcomingItem {
  const { label } = SPORT_CATALOGUE[match.sport];
  const ownTeamIndex = match.findTeamIndex(userId);
  const opponents = describeOpponents(match.listOpposingTeams(ownTeamIndex), userId);
  const teamNames = match.teams.map((team) => describeTeam(team, userId));
  const startTimeMs = match.scheduledAt.getTime();
  return {
    id: match.id,
    title: opponents ? `${label} v ${opponents}` : label,
    subtitle: describeLocation(match) || describeFormat(match),
    startTimeMs,
    expiryTimeMs: startTimeMs + MATCH_EXPIRY_DELAY_MS,
    scoring:
      !match.isRace && match.allowsAction('submitResult')
        ? createScoringRules(match, teamNames, ownTeamIndex)
        : null,
  };
}

function createBookingItem({ id, venue, courtName, state, startsAt, endsAt }: Booking): UpcomingItem {
  return {
    id,
    title: venue.name,
    subtitle: state === 'requested' ? `${courtName} · Requested` : courtName,
    startTimeMs: startsAt.getTime(),
    expiryTimeMs: endsAt.getTime(),
    scoring: null,
  };
}
