import type { ActivitySport, Coordinate } from '@outdo/domain';
import type { ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export type SegmentLeaderboardScope = 'everyone' | 'following';

export function createSegmentsService(http: HttpClient) {
  return {
    listNearbySegments: (center: Coordinate, sport?: ActivitySport, cursor?: string) =>
      http.get('/segments', { query: { ...center, sport, cursor } }),
    getSegment: (id: string) => http.get('/segments/{id}', { path: { id } }),
    getLeaderboard: (id: string, scope: SegmentLeaderboardScope, cursor?: string) =>
      http.get('/segments/{id}/leaderboard', { path: { id }, query: { scope, cursor } }),
    listOwnEfforts: (id: string, cursor?: string) =>
      http.get('/segments/{id}/efforts', { path: { id }, query: { cursor } }),
    listActivityEfforts: (id: string) => http.get('/activities/{id}/efforts', { path: { id } }),
    createSegment: (body: ApiSchemas['NewSegment']) => http.post('/segments', { body }),
    deleteSegment: (id: string) => http.delete('/segments/{id}', { path: { id } }),
  };
}
