import type { ApiQuery, ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export type ChallengeFilter = Omit<NonNullable<ApiQuery<'get', '/challenges'>>, 'cursor'>;
export type LeaderboardScope = NonNullable<
  NonNullable<ApiQuery<'get', '/challenges/{id}/leaderboard'>>['scope']
>;
export type MemberStatus = NonNullable<NonNullable<ApiQuery<'get', '/challenges/{id}/members'>>['status']>;

export function createChallengesService(http: HttpClient) {
  return {
    listChallenges: (filter: ChallengeFilter, cursor?: string) =>
      http.get('/challenges', { query: { ...filter, cursor } }),
    getChallenge: (id: string) => http.get('/challenges/{id}', { path: { id } }),
    getLeaderboard: (id: string, scope: LeaderboardScope, cursor?: string) =>
      http.get('/challenges/{id}/leaderboard', { path: { id }, query: { scope, cursor } }),
    getProgress: (id: string) => http.get('/challenges/{id}/progress', { path: { id } }),
    listSources: (id: string, cursor?: string) =>
      http.get('/challenges/{id}/sources', { path: { id }, query: { cursor } }),
    listMembers: (id: string, status: MemberStatus, cursor?: string) =>
      http.get('/challenges/{id}/members', { path: { id }, query: { status, cursor } }),
    listActivityImpacts: (id: string) => http.get('/me/activities/{id}/challenges', { path: { id } }),
    listMatchImpacts: (id: string) => http.get('/me/matches/{id}/challenges', { path: { id } }),

    createChallenge: (body: ApiSchemas['NewChallenge']) => http.post('/challenges', { body }),
    updateChallenge: (id: string, body: ApiSchemas['ChallengeChanges']) =>
      http.patch('/challenges/{id}', { path: { id }, body }),
    cancelChallenge: (id: string) => http.delete('/challenges/{id}', { path: { id } }),
    replaceInviteCode: (id: string) => http.post('/challenges/{id}/invite-code', { path: { id } }),
    redeemInviteCode: (inviteCode: string) => http.post('/challenges/redeem-code', { body: { inviteCode } }),
    joinChallenge: (id: string) => http.post('/challenges/{id}/join', { path: { id }, body: {} }),
    declineChallenge: (id: string) => http.post('/challenges/{id}/decline', { path: { id } }),
    leaveChallenge: (id: string) => http.post('/challenges/{id}/leave', { path: { id } }),
    inviteUsers: (id: string, userIds: string[]) =>
      http.post('/challenges/{id}/invitations', { path: { id }, body: { userIds } }),
    removeMember: (id: string, userId: string) =>
      http.delete('/challenges/{id}/members/{userId}', { path: { id, userId } }),
    setMuted: (id: string, isMuted: boolean) =>
      http.put('/challenges/{id}/mute', { path: { id }, body: { isMuted } }),
  };
}
