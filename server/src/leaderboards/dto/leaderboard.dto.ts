import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../common/pagination';
import { idSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';

export const leaderboardQuerySchema = z.object({
  scope: z.enum(['everyone', 'following', 'aroundMe']).default('everyone'),
  cursor: createCursorSchema(z.tuple([z.int32(), idSchema])),
});

const leaderboardEntrySchema = z
  .object({
    rank: z.int().nullable().describe('The rank among everyone, in each scope'),
    value: z.int().nullable(),
    user: userSummarySchema
      .nullable()
      .describe('Null when a block exists between this athlete and the viewer'),
    sourceCount: z.int(),
    winCount: z.int(),
    rankChange: z.int().describe('Ranks gained since the start of the day'),
  })
  .meta({ id: 'LeaderboardEntry' });

export const viewerEntrySchema = leaderboardEntrySchema
  .extend({
    nextRank: z
      .object({ rank: z.int(), gap: z.int(), user: userSummarySchema.nullable() })
      .nullable()
      .describe('The closest better rank, and the difference between its value and the own'),
  })
  .meta({ id: 'ViewerEntry' });

export const leaderboardPageSchema = createPageSchema(leaderboardEntrySchema)
  .extend({ viewerEntry: viewerEntrySchema.nullable(), entryCount: z.int(), topic: z.string() })
  .meta({ id: 'LeaderboardPage' });

export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;
export type LeaderboardEntryDto = z.infer<typeof leaderboardEntrySchema>;
export type ViewerEntry = z.infer<typeof viewerEntrySchema>;
export type LeaderboardPage = z.infer<typeof leaderboardPageSchema>;
