import sql, { raw, type Sql } from 'sql-template-tag';

/**
 * `ANY` over an array, for a frequent read whose planning costs as much as its execution.
 * The subquery hides the array's length, which lets PostgreSQL reuse one plan.
 */
export function matchAnyOf(values: string[], type: 'uuid' | 'text' = 'uuid'): Sql {
  return sql`ANY (ARRAY(SELECT unnest(${values}::${raw(type)}[])))`;
}
