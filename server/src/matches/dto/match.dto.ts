import {
  MATCH_FORMATS,
  MATCH_MODES,
  MATCH_OUTCOMES,
  MATCH_RESULTS,
  MATCH_STATES,
  SET_FORMATS,
} from '@outdo/domain';
import { z } from 'zod';
import { instantSchema, levelSchema, sportSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';
import { CANCELLATION_REASONS } from '../entities/match.entity';
import { MATCH_ACTIONS } from '../match-permissions';

const teamSchema = z
  .object({
    name: z.string().nullable(),
    memberIds: z.array(z.string()),
    members: z.array(
      z.object({
        user: userSummarySchema.nullable().describe('Null for a deleted account'),
        hasAccepted: z.boolean(),
      }),
    ),
    result: z.enum(MATCH_RESULTS).nullable().describe('According to the submitted score'),
  })
  .meta({ id: 'MatchTeam' });

export const matchSchema = z
  .object({
    id: z.string(),
    sport: sportSchema,
    format: z.enum(MATCH_FORMATS),
    setFormat: z.enum(SET_FORMATS).nullable(),
    maxSetCount: z.int().nullable(),
    mode: z.enum(MATCH_MODES),
    access: z.enum(['invite', 'public']),
    state: z.enum(MATCH_STATES),
    organiserId: z.string().nullable(),
    participantIds: z.array(z.string()),
    participantCapacity: z.int(),
    teamSize: z.int(),
    teams: z.array(teamSchema),
    minLevel: levelSchema.nullable(),
    maxLevel: levelSchema.nullable(),
    scheduledAt: instantSchema,
    venueId: z.string().nullable(),
    venue: z.object({ id: z.string(), name: z.string() }).nullable(),
    locationName: z.string().nullable(),
    note: z.string().nullable(),
    shareUrl: z.string().nullable().describe('Only for a public match'),
    proposedScheduledAt: instantSchema.nullable(),
    proposedBy: z.string().nullable(),
    playedAt: instantSchema.nullable(),
    score: z.array(z.object({ team: z.int(), periods: z.array(z.int()), total: z.int() })),
    outcome: z.enum(MATCH_OUTCOMES).nullable(),
    winnerTeamIndex: z.int().nullable(),
    submittedBy: z.string().nullable(),
    submittedAt: instantSchema.nullable(),
    disputedBy: z.string().nullable(),
    disputeReason: z.string().nullable(),
    responseDeadline: instantSchema
      .nullable()
      .describe('When a submitted result confirms itself, or a dispute cancels the match'),
    isVerified: z.boolean().describe('Confirmed, and an opponent of the submitter took part'),
    isCounted: z.boolean().describe('Whether the result gave ranking points'),
    cancellationReason: z.enum(CANCELLATION_REASONS).nullable(),
    viewerTeamIndex: z.int().nullable(),
    viewerCityId: z.int().nullable().describe("The city whose ranking receives the viewer's points"),
    viewerActions: z.array(z.enum(MATCH_ACTIONS)).describe('What the viewer may do now'),
  })
  .meta({ id: 'Match' });

export const recentOpponentSchema = z
  .object({ user: userSummarySchema, sport: sportSchema, playedAt: instantSchema })
  .meta({ id: 'RecentOpponent' });

export type MatchDto = z.infer<typeof matchSchema>;
export type RecentOpponent = z.infer<typeof recentOpponentSchema>;
