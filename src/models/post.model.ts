import { plainToInstance, Transform } from 'class-transformer';
import type { ApiSchemas } from '../services/api.types';
import { ActivitySummary } from './activity.model';
import { Match } from './match.model';
import { createModelBase, ToDate } from './model';

export class Post extends createModelBase<ApiSchemas['Post'], 'createdAt' | 'activity' | 'match'>() {
  @ToDate() createdAt!: Date;
  @Transform(({ value }) => plainToInstance(ActivitySummary, value as object | null))
  activity!: ActivitySummary | null;
  @Transform(({ value }) => plainToInstance(Match, value as object | null)) match!: Match | null;
}

export class Comment extends createModelBase<ApiSchemas['Comment'], 'createdAt'>() {
  @ToDate() createdAt!: Date;
}
