import type { ActivitySport } from '@outdo/domain';
import type { ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export function createActivitiesService(http: HttpClient) {
  return {
    listActivities: (id: string, sport?: ActivitySport, cursor?: string) =>
      http.get('/users/{id}/activities', { path: { id }, query: { sport, cursor } }),
    getActivity: (id: string) => http.get('/activities/{id}', { path: { id } }),
    getAnalysis: (id: string) => http.get('/activities/{id}/analysis', { path: { id } }),
    getTrack: (id: string) => http.get('/activities/{id}/track', { path: { id } }),
    updateActivity: (id: string, body: ApiSchemas['ActivityChanges']) =>
      http.patch('/activities/{id}', { path: { id }, body }),
    deleteActivity: (id: string) => http.delete('/activities/{id}', { path: { id } }),
  };
}
