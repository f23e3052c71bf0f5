import type { ApiBody, ApiQuery, ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export type AthleteSearch = Omit<NonNullable<ApiQuery<'get', '/users'>>, 'cursor'>;

export function createUsersService(http: HttpClient) {
  return {
    getOwnProfile: () => http.get('/me'),
    updateProfile: (body: ApiSchemas['ProfileChanges']) => http.patch('/me', { body }),
    changePassword: (body: ApiBody<'put', '/me/password'>) => http.put('/me/password', { body }),
    deleteAccount: (password: string) => http.delete('/me', { body: { password } }),
    resendConfirmationLink: () => http.post('/me/email/confirmation'),
    searchCities: (query: string) => http.get('/cities', { query: { query } }),
    searchAthletes: (search: AthleteSearch, cursor?: string) =>
      http.get('/users', { query: { ...search, cursor } }),
    getAthleteProfile: (id: string) => http.get('/users/{id}', { path: { id } }),
  };
}
