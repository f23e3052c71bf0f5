import { NEARBY_CITY_RADIUS_KM, PAGE_SIZE } from '@outdo/domain';
import sql, { empty } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { startsWith } from '../common/search.sql';
import type { City } from './entities/city.entity';
import { findListedSearchNames } from './local-city-names';

const NEARBY_CITY_RADIUS_M = NEARBY_CITY_RADIUS_KM * 1000;

export interface NearbyCity {
  id: number;
  distanceM: number;
}

export function findCity(executor: Executor, cityId: number): Promise<City | undefined> {
  return executor.queryFirst(sql`SELECT * FROM cities WHERE id = ${cityId}`);
}

export function listCities(executor: Executor, prefix: string): Promise<City[]> {
  const isMatch = sql`${startsWith('search_name', prefix)} OR search_name = ANY (${findListedSearchNames(prefix)})`;
  return executor.queryRows(sql`
    SELECT * FROM cities ${prefix ? sql`WHERE ${isMatch}` : empty}
    ORDER BY population DESC LIMIT ${PAGE_SIZE}`);
}

/** Lists the cities within `NEARBY_CITY_RADIUS_KM` of the city `cityId`, without that city. */
export function listNearbyCities(executor: Executor, cityId: number): Promise<NearbyCity[]> {
  return executor.queryRows(sql`
    WITH home AS MATERIALIZED (SELECT ll_to_earth(lat, lon) AS location FROM cities WHERE id = ${cityId})
    SELECT id, distance_m FROM home, cities, earth_distance(home.location, ll_to_earth(lat, lon)) AS distance_m
    WHERE earth_box(home.location, ${NEARBY_CITY_RADIUS_M}) @> ll_to_earth(lat, lon)
      AND distance_m <= ${NEARBY_CITY_RADIUS_M} AND id <> ${cityId}`);
}
