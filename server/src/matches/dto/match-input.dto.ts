import {
  isRaceFormat,
  LIMITS,
  listLevelsInRange,
  listSetFormats,
  MATCH_FORMATS,
  MATCH_LIMITS,
  MATCH_MODES,
  MATCH_OUTCOMES,
  MATCH_TEAM_SIZES,
  SET_FORMAT_CATALOGUE,
  SET_FORMATS,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import { z } from 'zod';
import { instantPageQuerySchema } from '../../common/pagination';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  levelSchema,
  sportSchema,
} from '../../common/schemas';

/** Parses blank text as null. */
function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullish();
}

export const teamIndexSchema = z
  .int()
  .min(0)
  .max(MATCH_LIMITS.raceTeamCount - 1);

const arrangementsSchema = z.object({
  scheduledAt: instantInputSchema,
  venueId: idSchema.nullish(),
  locationName: createOptionalTextSchema(LIMITS.titleLength),
  note: createOptionalTextSchema(LIMITS.longTextLength),
});

const newMatchFieldsSchema = arrangementsSchema.extend({
  sport: sportSchema,
  format: z.enum(MATCH_FORMATS),
  mode: z.enum(MATCH_MODES),
  access: z.enum(['invite', 'public']).default('invite'),
  teams: z
    .array(
      z.object({
        name: createOptionalTextSchema(LIMITS.displayNameLength),
        memberIds: z.array(idSchema).max(MATCH_LIMITS.teamSize),
      }),
    )
    .min(2)
    .max(MATCH_LIMITS.raceTeamCount),
  teamSize: z
    .int()
    .min(1)
    .max(MATCH_LIMITS.teamSize)
    .nullish()
    .describe('Default: the size of the largest team'),
  setFormat: z.enum(SET_FORMATS).nullish().describe("Default: the sport's first set format"),
  maxSetCount: z.int().nullish().describe("Default: the set format's first count"),
  minLevel: levelSchema.nullish(),
  maxLevel: levelSchema.nullish(),
});

function applyDefaults(match: z.infer<typeof newMatchFieldsSchema>) {
  const setFormat = match.setFormat ?? listSetFormats(match.sport)[0] ?? null;
  return {
    ...match,
    teamSize: match.teamSize ?? Math.max(...match.teams.map(({ memberIds }) => memberIds.length)),
    setFormat,
    maxSetCount: setFormat && (match.maxSetCount ?? SET_FORMAT_CATALOGUE[setFormat].maxSetCounts[0]),
    minLevel: match.minLevel ?? null,
    maxLevel: match.maxLevel ?? null,
  };
}

function validateNewMatch(match: ReturnType<typeof applyDefaults>, context: z.RefinementCtx): void {
  const { sport, format, setFormat, maxSetCount, teams, teamSize } = match;
  const requireRule = (field: string, isMet: boolean, message: string) => {
    if (!isMet) context.addIssue({ code: 'custom', path: [field], message });
  };
  const { matchFormats } = SPORT_CATALOGUE[sport];
  const maxTeamSize = Math.max(...MATCH_TEAM_SIZES[sport]);
  const memberCounts = teams.map(({ memberIds }) => memberIds.length);
  const userIds = teams.flatMap(({ memberIds }) => memberIds);

  requireRule('format', matchFormats.includes(format), `must be ${matchFormats.join(' or ')} for ${sport}`);
  if (setFormat && maxSetCount !== null) {
    const { maxSetCounts } = SET_FORMAT_CATALOGUE[setFormat];
    requireRule('setFormat', listSetFormats(sport).includes(setFormat), `must be a set format of ${sport}`);
    requireRule(
      'maxSetCount',
      maxSetCounts.includes(maxSetCount),
      `must be ${maxSetCounts.join(' or ')} for ${setFormat}`,
    );
  }
  requireRule('teamSize', teamSize <= maxTeamSize, `must be at most ${maxTeamSize} for ${sport}`);
  requireRule('teams', isRaceFormat(format) || teams.length === 2, `must have 2 elements for ${format}`);
  requireRule('teams', Math.max(...memberCounts) <= teamSize, `must have at most ${teamSize} members each`);
  requireRule('teams', new Set(userIds).size === userIds.length, 'must not repeat a member');
  requireRule(
    'teams',
    match.access === 'public' || !memberCounts.includes(0),
    'must each have a member unless access is public',
  );
  requireRule('minLevel', listLevelsInRange(match).length > 0, 'must not be above maxLevel');
}

export const newMatchSchema = newMatchFieldsSchema.transform(applyDefaults).superRefine(validateNewMatch);
export const matchChangesSchema = arrangementsSchema.partial();
export const timeProposalSchema = arrangementsSchema.pick({ scheduledAt: true });

export const resultSubmissionSchema = z.object({
  score: z
    .array(z.object({ periods: z.array(z.int32()).max(MATCH_LIMITS.periodCount) }))
    .max(MATCH_LIMITS.raceTeamCount)
    .default([])
    .describe('In the order of teams. May be empty when nothing was played'),
  outcome: z.enum(MATCH_OUTCOMES).default('completed'),
  winnerTeamIndex: teamIndexSchema.nullish().describe('Required for retired and walkover'),
});

export const disputeSchema = z.object({ reason: createOptionalTextSchema(MATCH_LIMITS.disputeReasonLength) });

export const activeMatchQuerySchema = instantPageQuerySchema.extend({
  scope: z
    .enum(['upcoming', 'actionRequired', 'awaitingOpponent'])
    .default('upcoming')
    .describe(
      'Accepted future matches; matches that wait for the viewer; results that wait for the other side',
    ),
});

export const matchHistoryQuerySchema = instantPageQuerySchema.extend({
  sport: sportSchema.optional(),
  opponentId: idSchema.optional(),
});

export const publicMatchQuerySchema = instantPageQuerySchema.extend({
  sport: sportSchema.optional(),
  venueId: idSchema.optional().describe('Without it, the matches around the home city'),
  level: levelSchema.optional(),
  isOwnSport: z.stringbool().optional().describe("Only the viewer's sports"),
  isOwnLevel: z.stringbool().optional().describe("Only level ranges that include the viewer's level"),
  scheduledFrom: instantInputSchema.optional(),
  scheduledBefore: instantInputSchema.optional(),
});

export type NewMatch = z.output<typeof newMatchSchema>;
export type NewMatchInput = z.input<typeof newMatchSchema>;
export type MatchChanges = z.output<typeof matchChangesSchema>;
export type ResultSubmission = z.output<typeof resultSubmissionSchema>;
export type ActiveMatchQuery = z.output<typeof activeMatchQuerySchema>;
export type MatchHistoryQuery = z.output<typeof matchHistoryQuerySchema>;
export type PublicMatchQuery = z.output<typeof publicMatchQuerySchema>;
