import type { ApiBody, ApiQuery } from './api.types';
import type { HttpClient } from './httpClient';

export type NewMatch = ApiBody<'post', '/matches'>;
type MatchChanges = ApiBody<'patch', '/matches/{id}'>;
export type MatchResultSubmission = ApiBody<'post', '/matches/{id}/result'>;
export type MatchScope = NonNullable<NonNullable<ApiQuery<'get', '/matches'>>['scope']>;
export type MatchHistoryFilter = Omit<NonNullable<ApiQuery<'get', '/users/{id}/matches'>>, 'cursor'>;
export type PublicMatchFilter = Omit<NonNullable<ApiQuery<'get', '/public-matches'>>, 'cursor'>;

export function createMatchesService(http: HttpClient) {
  return {
    getMatch: (id: string) => http.get('/matches/{id}', { path: { id } }),
    listActiveMatches: (scope: MatchScope, cursor?: string) =>
      http.get('/matches', { query: { scope, cursor } }),
    listPublicMatches: (filter: PublicMatchFilter, cursor?: string) =>
      http.get('/public-matches', { query: { ...filter, cursor } }),
    listMatchHistory: (id: string, filter: MatchHistoryFilter, cursor?: string) =>
      http.get('/users/{id}/matches', { path: { id }, query: { ...filter, cursor } }),
    listRecentOpponents: () => http.get('/me/recent-opponents'),

    createMatch: (body: NewMatch) => http.post('/matches', { body }),
    editMatch: (id: string, body: MatchChanges) => http.patch('/matches/{id}', { path: { id }, body }),
    cancelMatch: (id: string) => http.post('/matches/{id}/cancel', { path: { id } }),
    proposeTime: (id: string, scheduledAt: Date) =>
      http.post('/matches/{id}/proposal', { path: { id }, body: { scheduledAt: scheduledAt.toISOString() } }),
    acceptProposal: (id: string) => http.post('/matches/{id}/proposal/accept', { path: { id } }),
    declineProposal: (id: string) => http.post('/matches/{id}/proposal/decline', { path: { id } }),

    acceptInvitation: (id: string) => http.post('/matches/{id}/accept', { path: { id } }),
    joinMatch: (id: string, teamIndex?: number) =>
      http.post('/matches/{id}/join', { path: { id }, body: { teamIndex } }),
    leaveMatch: (id: string) => http.post('/matches/{id}/leave', { path: { id } }),
    inviteParticipant: (id: string, body: ApiBody<'post', '/matches/{id}/participants'>) =>
      http.post('/matches/{id}/participants', { path: { id }, body }),
    removeParticipant: (id: string, userId: string) =>
      http.delete('/matches/{id}/participants/{userId}', { path: { id, userId } }),

    submitResult: (id: string, body: MatchResultSubmission) =>
      http.post('/matches/{id}/result', { path: { id }, body }),
    confirmResult: (id: string) => http.post('/matches/{id}/confirm', { path: { id } }),
    disputeResult: (id: string, reason: string) =>
      http.post('/matches/{id}/dispute', { path: { id }, body: { reason } }),
    denyResult: (id: string) => http.post('/matches/{id}/deny', { path: { id } }),
  };
}

export type MatchesService = ReturnType<typeof createMatchesService>;
