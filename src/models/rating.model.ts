import type { ApiSchemas } from '../services/api.types';
import { createModelBase } from './model';

export class Rating extends createModelBase<ApiSchemas['Rating']>() {}
