import type { ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export function createReportsService(http: HttpClient) {
  return { createReport: (body: ApiSchemas['NewReport']) => http.post('/reports', { body }) };
}
