import sql, { raw, type Sql } from 'sql-template-tag';

const LAST_CODE_POINT = '\u{10FFFF}';

/** A prefix match that uses the B-tree of a "C"-collated column and has no wildcard characters. */
export function startsWith(column: string, prefix: string): Sql {
  return sql`(${raw(column)} >= ${prefix} AND ${raw(column)} < ${prefix + LAST_CODE_POINT})`;
}

/** True when each word of the non-empty, normalised `searchText` starts a word of the column. */
export function hasWordPrefixes(column: string, searchText: string): Sql {
  const lexemes = searchText.split(' ').map((word) => `'${word.replace(/['\\]/g, '\\$&')}':*`);
  return sql`array_to_tsvector(string_to_array(${raw(column)}, ' ')) @@ ${lexemes.join(' & ')}::tsquery`;
}
