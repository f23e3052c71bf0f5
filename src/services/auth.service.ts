import type { ApiBody } from './api.types';
import type { HttpClient } from './httpClient';

export type AuthService = ReturnType<typeof createAuthService>;

export function createAuthService(http: HttpClient) {
  return {
    getOptions: () => http.get('/auth/options'),
    signUp: (body: ApiBody<'post', '/auth/signup'>) => http.post('/auth/signup', { body }),
    signIn: (body: ApiBody<'post', '/auth/login'>) => http.post('/auth/login', { body }),
    requestPhoneCode: (body: ApiBody<'post', '/auth/phone/request'>) =>
      http.post('/auth/phone/request', { body }),
    verifyPhoneCode: (body: ApiBody<'post', '/auth/phone/verify'>) =>
      http.post('/auth/phone/verify', { body }),
    requestPasswordReset: (email: string) => http.post('/auth/password/request', { body: { email } }),
    resetPassword: (body: ApiBody<'post', '/auth/password/reset'>) =>
      http.post('/auth/password/reset', { body }),
    refreshSession: (refreshToken: string) => http.post('/auth/refresh', { body: { refreshToken } }),
    signOut: (refreshToken: string) => http.post('/auth/logout', { body: { refreshToken } }),
  };
}
