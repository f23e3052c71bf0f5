import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export type MatchRecord = ApiSchemas['MatchRecord'];
export type SportHeadToHead = ApiSchemas['HeadToHead']['sports'][number];

export class OpponentSuggestion extends createModelBase<ApiSchemas['OpponentSuggestion'], 'lastActiveAt'>() {
  @ToDate() lastActiveAt!: Date | null;
}

export class HeadToHead extends createModelBase<ApiSchemas['HeadToHead']>() {}

export function countRecordMatches({ winCount, drawCount, lossCount }: MatchRecord): number {
  return winCount + drawCount + lossCount;
}
