import { PAGE_SIZE } from '@outdo/domain';
import { z } from 'zod';
import { idSchema, instantInputSchema } from './schemas';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A page query reads one extra row to learn whether a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns the schema of an optional `?cursor=` that decodes to the sort key of the previous page's last row. */
export function createCursorSchema<Key>(keySchema: z.ZodType<Key>) {
  return z
    .string()
    .max(1000)
    .transform((cursor, context) => {
      try {
        return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue({ code: 'custom', message: 'must be the nextCursor of a previous page' });
        return z.NEVER;
      }
    })
    .optional();
}

/** The cursor of a list that is ordered by an instant and an id. */
export const instantCursorSchema = createCursorSchema(z.tuple([instantInputSchema, idSchema]));
export type InstantCursor = z.output<typeof instantCursorSchema>;
export const instantPageQuerySchema = z.object({ cursor: instantCursorSchema });

/** Builds a page from up to `PAGE_QUERY_LIMIT` rows. */
export function createPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
  };
}
