import { z } from 'zod';
import { idSchema, instantSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';

const categorySchema = z.enum(['challenge', 'match', 'follow', 'post', 'badge', 'booking', 'activity']);

export const notificationSchema = z
  .object({
    id: z.string(),
    category: categorySchema,
    type: z.string(),
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The deep link path of the screen to open'),
    actor: userSummarySchema.nullable(),
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });

export const readNotificationsSchema = z.object({
  ids: z.array(idSchema).max(100).optional().describe('Without it, every notification is marked'),
});

export type NotificationCategory = z.infer<typeof categorySchema>;
export type NotificationDto = z.infer<typeof notificationSchema>;
