import { ATTACHMENT_TYPES, LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { activitySummarySchema } from '../../activities/dto/activity.dto';
import { challengeAttachmentSchema } from '../../challenges/dto/challenge.dto';
import { createTextSchema, idSchema, instantSchema, visibilitySchema } from '../../common/schemas';
import { matchSchema } from '../../matches/dto/match.dto';
import { mediaSchema } from '../../media/dto/media.dto';
import { userSummarySchema } from '../../users/dto/user.dto';

const attachmentIdSchema = idSchema.nullable().default(null);

export const newPostSchema = z
  .object({
    id: idSchema.optional().describe('Chosen by the client, it makes the request safe to repeat'),
    text: createTextSchema(LIMITS.longTextLength).default(''),
    visibility: visibilitySchema,
    mediaIds: z.array(idSchema).max(LIMITS.postMediaCount).default([]),
    activityId: attachmentIdSchema.describe('An own activity'),
    matchId: attachmentIdSchema.describe('An own confirmed match'),
    challengeId: attachmentIdSchema.describe('A challenge that the author can see'),
  })
  .superRefine((post, context) => {
    const [firstField, secondField] = ATTACHMENT_TYPES.map((type) => `${type}Id` as const).filter(
      (field) => post[field],
    );
    if (secondField) {
      context.addIssue({
        code: 'custom',
        path: [secondField],
        message: `must not be set with ${firstField}`,
      });
    } else if (!firstField && !post.text && post.mediaIds.length === 0) {
      context.addIssue({
        code: 'custom',
        path: ['text'],
        message: 'is required without media or an attachment',
      });
    }
  })
  .meta({ id: 'NewPost' });

export const postSchema = z
  .object({
    id: z.string(),
    authorId: z.string(),
    author: userSummarySchema,
    text: z.string(),
    visibility: visibilitySchema.describe("Narrowed to the attached activity's visibility"),
    media: z.array(mediaSchema),
    attachmentType: z.enum(ATTACHMENT_TYPES).nullable().describe('Stays set when the attachment is deleted'),
    activityId: z.string().nullable(),
    activity: activitySummarySchema.nullable(),
    matchId: z.string().nullable(),
    match: matchSchema.nullable(),
    challengeId: z.string().nullable(),
    challenge: challengeAttachmentSchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Post' });

export type NewPost = z.infer<typeof newPostSchema>;
export type PostDto = z.infer<typeof postSchema>;
