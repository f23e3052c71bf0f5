import type { HttpClient } from './httpClient';

export function createRatingsService(http: HttpClient) {
  return {
    listRatings: (id: string) => http.get('/users/{id}/ratings', { path: { id } }),
  };
}
