import type { Sport } from '@outdo/domain';
import type { HttpClient } from './httpClient';

export function createRatingsService(http: HttpClient) {
  return {
    listRatings: (id: string) => http.get('/users/{id}/ratings', { path: { id } }),
    getHistory: (id: string, sport: Sport) =>
      http.get('/users/{id}/ratings/{sport}', { path: { id, sport } }),
    getMatchRating: (id: string) => http.get('/matches/{id}/rating', { path: { id } }),
  };
}
