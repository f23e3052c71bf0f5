import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export class InboxNotification extends createModelBase<ApiSchemas['Notification'], 'createdAt'>() {
  @ToDate() createdAt!: Date;
}
