import type { ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export function createPlayingProfileService(http: HttpClient) {
  return {
    getProfile: () => http.get('/me/playing-profile'),
    updateProfile: (body: ApiSchemas['PlayingProfileChanges']) => http.patch('/me/playing-profile', { body }),
    getSharedAvailability: (id: string) => http.get('/users/{id}/shared-availability', { path: { id } }),
  };
}
