import { PAGE_SIZE } from '@outdo/domain';
import sql, { empty } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { startsWith } from '../common/search.sql';
import type { City } from './entities/city.entity';

export function findCity(executor: Executor, cityId: number): Promise<City | undefined> {
  return executor.queryFirst(sql`SELECT * FROM cities WHERE id = ${cityId}`);
}

export function listCities(executor: Executor, prefix: string): Promise<City[]> {
  return executor.queryRows(sql`
    SELECT * FROM cities ${prefix ? sql`WHERE ${startsWith('search_name', prefix)}` : empty}
    ORDER BY population DESC LIMIT ${PAGE_SIZE}`);
}
