import { LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';

export const newCommentSchema = z.object({
  id: idSchema.optional().describe('Chosen by the client, it makes the request safe to repeat'),
  text: createTextSchema(LIMITS.commentLength).min(1),
});

export const commentSchema = z
  .object({
    id: z.string(),
    postId: z.string(),
    authorId: z.string(),
    author: userSummarySchema,
    text: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Comment' });

export type CommentDto = z.infer<typeof commentSchema>;
