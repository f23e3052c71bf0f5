import type { ApiSchemas } from '../services/api.types';
import { createModelBase } from './model';

export type LeaderboardPage = ApiSchemas['LeaderboardPage'];
export type ViewerEntry = ApiSchemas['ViewerEntry'];

export class LeaderboardEntry extends createModelBase<ApiSchemas['LeaderboardEntry']>() {}
