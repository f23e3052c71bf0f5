import type { Sport } from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase } from './model';

export type SportStatistics = ApiSchemas['SportStatistics'];
export type StatisticsTotals = ApiSchemas['StatisticsTotals'];
export type StatisticsPeriod = ApiSchemas['StatisticsPeriod'];
export type PersonalBest = ApiSchemas['PersonalBest'];

export class Statistics extends createModelBase<ApiSchemas['Statistics']>() {
  /** Returns undefined for a sport without a record that the viewer may see. */
  findSport(sport: Sport): SportStatistics | undefined {
    return this.sports.find((candidate) => candidate.sport === sport);
  }
}

export function countMatches({ winCount, drawCount, lossCount }: StatisticsTotals): number {
  return winCount + drawCount + lossCount;
}
