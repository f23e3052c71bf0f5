import type { HttpClient } from './httpClient';

export function createProfileService(http: HttpClient) {
  return {
    listBadges: (id: string) => http.get('/users/{id}/badges', { path: { id } }),
    getStatistics: (id: string) => http.get('/users/{id}/statistics', { path: { id } }),
  };
}
