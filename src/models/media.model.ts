import type { ApiSchemas } from '../services/api.types';

export type Media = ApiSchemas['Media'];
