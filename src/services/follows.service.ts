import type { HttpClient } from './httpClient';

export function createFollowsService(http: HttpClient) {
  return {
    followUser: (id: string) => http.put('/users/{id}/follow', { path: { id } }),
    unfollowUser: (id: string) => http.delete('/users/{id}/follow', { path: { id } }),
    approveFollower: (id: string) => http.put('/me/followers/{id}', { path: { id } }),
    removeFollower: (id: string) => http.delete('/me/followers/{id}', { path: { id } }),
    blockUser: (id: string) => http.put('/users/{id}/block', { path: { id } }),
    unblockUser: (id: string) => http.delete('/users/{id}/block', { path: { id } }),
    listFollows: (id: string, relation: 'followers' | 'following', cursor?: string) =>
      http.get(`/users/{id}/${relation}`, { path: { id }, query: { cursor } }),
    listFollowRequests: (cursor?: string) => http.get('/me/follow-requests', { query: { cursor } }),
    listBlockedUsers: (cursor?: string) => http.get('/me/blocks', { query: { cursor } }),
  };
}
