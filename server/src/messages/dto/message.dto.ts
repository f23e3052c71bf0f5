import { LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { createCursorSchema } from '../../common/pagination';
import { createTextSchema, idSchema, instantSchema, sportSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';

const sequenceNumberSchema = z.int32().nonnegative();

export const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    sequenceNumber: z.int().describe('The position in the conversation, from 1, in commit order'),
    senderId: z.string(),
    sender: userSummarySchema,
    text: z.string(),
    imageUrl: z.string().nullable(),
    imageAspectRatio: z.number().nullable().describe('Width divided by height'),
    sentAt: instantSchema,
    readBy: z.array(z.string()).describe('The ids of the other members who have read it'),
  })
  .meta({ id: 'Message' });

export const conversationSchema = z
  .object({
    id: z.string(),
    memberIds: z.array(z.string()),
    otherMembers: z.array(userSummarySchema.extend({ lastReadSequenceNumber: z.int() })),
    match: z.object({ id: z.string(), sport: sportSchema, scheduledAt: instantSchema }).nullable(),
    lastMessage: z.object({ senderId: z.string(), senderName: z.string(), text: z.string() }).nullable(),
    lastMessageAt: instantSchema.nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Conversation' });

export const conversationTargetSchema = z
  .object({ userId: idSchema.optional(), matchId: idSchema.optional() })
  .transform(({ userId, matchId }, context): { userId: string } | { matchId: string } => {
    if (userId) return { userId };
    if (matchId) return { matchId };
    context.addIssue({ code: 'custom', path: ['userId'], message: 'is required without matchId' });
    return z.NEVER;
  })
  .meta({ id: 'ConversationTarget' });

export const newMessageSchema = z
  .object({
    id: idSchema,
    text: createTextSchema(LIMITS.messageLength).default(''),
    mediaId: idSchema.nullish(),
  })
  .refine(({ text, mediaId }) => text !== '' || Boolean(mediaId), {
    path: ['text'],
    message: 'must not be empty without mediaId',
  })
  .meta({ id: 'NewMessage' });

export const messageQuerySchema = z.object({
  afterSequenceNumber: z.coerce
    .number()
    .pipe(sequenceNumberSchema)
    .optional()
    .describe('Lists only the later messages, oldest first'),
  cursor: createCursorSchema(sequenceNumberSchema),
});

export const readPositionSchema = z.object({ sequenceNumber: sequenceNumberSchema });

export type MessageDto = z.infer<typeof messageSchema>;
export type ConversationDto = z.infer<typeof conversationSchema>;
export type ConversationTarget = z.infer<typeof conversationTargetSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
