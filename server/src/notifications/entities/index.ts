import { Notification } from './notification.entity';

export const notificationEntities = [Notification];
