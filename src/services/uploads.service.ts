import type { ApiBody } from './api.types';
import type { HttpClient } from './httpClient';

export function createUploadsService(http: HttpClient) {
  return { uploadActivity: (body: ApiBody<'post', '/activities'>) => http.post('/activities', { body }) };
}
