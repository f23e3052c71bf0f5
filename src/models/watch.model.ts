import { ACTIVITY_SPORTS, type SetRule } from '@outdo/domain';
import { z } from 'zod';

// targets/watch/Core/Payloads.swift mirrors these types. All times are epoch milliseconds.

export const WATCH_PROTOCOL_VERSION = 1;

/** Everything that the watch's scorer knows about a sport. */
export interface ScoringRules {
  teamNames: string[];
  ownTeamIndex: number;
  /** One rule per possible set. Empty unless the match is played in sets. */
  setRules: SetRule[];
  /** If present, each scoring event is a whole round with these scores. */
  roundScores: { winner: number; loser: number } | null;
  increments: number[];
  allowsDraw: boolean;
  maxPeriodValue: number;
  maxPeriodCount: number;
}

export interface UpcomingItem {
  id: string;
  title: string;
  subtitle: string;
  startTimeMs: number;
  /** The watch hides the item from this time on. */
  expiryTimeMs: number;
  /** Null for a booking, a race, or a match without an opponent. */
  scoring: ScoringRules | null;
}

/** Phone to watch. Each context replaces the previous one. */
export interface PhoneContext {
  version: typeof WATCH_PROTOCOL_VERSION;
  /** Makes each context distinct, because the system does not deliver an unchanged one again. */
  sentTimeMs: number;
  /** Null while the phone is signed out. */
  account: { userId: string; healthOptIn: boolean } | null;
  upcoming: UpcomingItem[];
  acknowledgedIds: string[];
}

const pointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  t: z.number(),
  altM: z.number().nullish(),
  hr: z.number().nullish(),
  accuracyM: z.number().nullish(),
});

const recordedActivitySchema = z.object({
  sport: z.enum(ACTIVITY_SPORTS),
  points: z.array(pointSchema).min(1),
  pauses: z.array(z.object({ startTimeMs: z.number(), endTimeMs: z.number() })),
});

const scoredMatchSchema = z.object({
  matchId: z.string(),
  title: z.string(),
  teamNames: z.array(z.string()).length(2),
  /** One row per team and one value per period. */
  periods: z.array(z.array(z.number())).length(2),
  outcome: z.enum(['completed', 'unfinished']),
});

const envelopeSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  id: z.uuid(),
  userId: z.string(),
});

const watchResultSchema = z.union([
  envelopeSchema.extend({ activity: recordedActivitySchema }),
  envelopeSchema.extend({ match: scoredMatchSchema }),
]);

export type RecordedActivity = z.infer<typeof recordedActivitySchema>;
export type ScoredMatch = z.infer<typeof scoredMatchSchema>;
/** Watch to phone. */
export type WatchResult = z.infer<typeof watchResultSchema>;

/** Returns null if `json` is malformed or has another `version`. */
export function parseWatchResult(json: string): WatchResult | null {
  try {
    return watchResultSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
