import type { Sport } from '@outdo/domain';
import type { ApiQuery } from './api.types';
import type { HttpClient } from './httpClient';

export type OpponentSearch = Omit<NonNullable<ApiQuery<'get', '/opponents'>>, 'cursor'>;

export function createOpponentsService(http: HttpClient) {
  return {
    listSuggestions: (search: OpponentSearch, cursor?: string) =>
      http.get('/opponents', { query: { ...search, cursor } }),
    skipOpponent: (id: string) => http.put('/opponents/{id}/skip', { path: { id } }),
    undoSkip: (id: string) => http.delete('/opponents/{id}/skip', { path: { id } }),
    undoSportSkips: (sport: Sport) => http.delete('/opponents/skips', { query: { sport } }),
    getHeadToHead: (id: string) => http.get('/users/{id}/head-to-head', { path: { id } }),
  };
}
