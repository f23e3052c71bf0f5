import type { ApiQuery } from './api.types';
import type { HttpClient } from './httpClient';

export type RankingSelection = Omit<NonNullable<ApiQuery<'get', '/rankings'>>, 'cursor'>;

export function createRankingsService(http: HttpClient) {
  return {
    getRanking: (selection: RankingSelection, cursor?: string) =>
      http.get('/rankings', { query: { ...selection, cursor } }),
  };
}
