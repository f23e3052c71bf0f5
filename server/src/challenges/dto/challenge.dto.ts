import { CHALLENGE_ACCESS_LEVELS, CHALLENGE_STATES, CHALLENGE_TYPES, LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { createCursorSchema, instantCursorSchema } from '../../common/pagination';
import {
  cityIdQuerySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
  sportSchema,
  timeZoneSchema,
} from '../../common/schemas';
import { viewerEntrySchema } from '../../leaderboards/dto/leaderboard.dto';
import { userSummarySchema } from '../../users/dto/user.dto';

const typeSchema = z.enum(CHALLENGE_TYPES);
const accessSchema = z.enum(CHALLENGE_ACCESS_LEVELS);
const dateInputSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '2999', 'must be from 1970 to 2998');

export const inviteCodeInputSchema = createTextSchema(1000).describe(
  'The code, or a text that holds its link',
);
export const inviteeIdsSchema = z.array(idSchema).max(LIMITS.inviteeCount);

const challengeBaseSchema = z.object({
  id: z.string(),
  title: z.string(),
  sport: sportSchema,
  type: typeSchema,
  targetValue: z.number().nullable(),
  access: accessSchema,
  startDate: z.string(),
  endDate: z.string(),
  timeZone: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  state: z.enum(CHALLENGE_STATES),
  isFinal: z.boolean().describe('Until then, the standings of a finished challenge are provisional'),
  participantCount: z.int(),
});

export const challengeSchema = challengeBaseSchema
  .extend({
    ownerId: z.string().nullable(),
    inviteCode: z.string().nullable().describe('Sent to participants only'),
    membership: z.enum(['none', 'invited', 'joined', 'removed']),
    inviter: userSummarySchema.nullable().describe('Who sent the unanswered invitation'),
    isWinner: z.boolean(),
    leaders: z.array(userSummarySchema).describe('The first three participants of the leaderboard'),
    viewerEntry: viewerEntrySchema.nullable(),
  })
  .meta({ id: 'Challenge' });

export const challengeDetailSchema = challengeSchema
  .extend({
    description: z.string(),
    owner: userSummarySchema.nullable(),
    inviteUrl: z.string().nullable(),
    isMuted: z.boolean(),
    winners: z.array(userSummarySchema).describe('At most ten of the announced winners'),
    winnerCount: z.int(),
    invitationCount: z.int().describe('The unanswered invitations that the viewer may list'),
    topic: z.string(),
  })
  .meta({ id: 'ChallengeDetail' });

export const challengeAttachmentSchema = challengeBaseSchema
  .extend({
    authorEntry: z
      .object({ rank: z.int(), value: z.int() })
      .nullable()
      .describe("The current entry of the post's author, if anything of theirs counts"),
  })
  .meta({ id: 'ChallengeAttachment' });

const editableFields = {
  title: createTextSchema(LIMITS.titleLength).min(1),
  description: createTextSchema(LIMITS.longTextLength).optional(),
  sport: sportSchema,
  type: typeSchema,
  targetValue: z.number().nullish(),
  startDate: dateInputSchema,
  endDate: dateInputSchema,
  timeZone: timeZoneSchema.optional(),
};

export const newChallengeSchema = z
  .object({
    ...editableFields,
    access: accessSchema,
    inviteeIds: inviteeIdsSchema.optional(),
    previousChallengeId: idSchema.optional().describe('Also invites the participants of this own challenge'),
  })
  .meta({ id: 'NewChallenge' });

export const challengeChangesSchema = z.object(editableFields).partial().meta({ id: 'ChallengeChanges' });

export const challengeListQuerySchema = z.object({
  scope: z.enum(['mine', 'open']).default('mine'),
  membership: z.enum(['invited', 'joined']).optional().describe('For the scope `mine`'),
  state: z.enum(CHALLENGE_STATES).optional(),
  sport: sportSchema.optional(),
  type: typeSchema.optional(),
  cityId: cityIdQuerySchema.optional(),
  query: searchQuerySchema.default(''),
  cursor: createCursorSchema(z.tuple([z.int32(), z.int().min(-4e13).max(4e13), idSchema])),
});

export const memberListQuerySchema = z.object({
  status: z.enum(['joined', 'invited', 'declined']).default('joined'),
  cursor: instantCursorSchema,
});

export const challengeMemberSchema = z
  .object({ user: userSummarySchema, statusChangedAt: instantSchema })
  .meta({ id: 'ChallengeMember' });

export type ChallengeDto = z.infer<typeof challengeSchema>;
export type ChallengeDetail = z.infer<typeof challengeDetailSchema>;
export type ChallengeAttachment = z.infer<typeof challengeAttachmentSchema>;
export type NewChallenge = z.infer<typeof newChallengeSchema>;
export type ChallengeChanges = z.infer<typeof challengeChangesSchema>;
export type ChallengeListQuery = z.infer<typeof challengeListQuerySchema>;
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;
export type ChallengeMemberDto = z.infer<typeof challengeMemberSchema>;
