import { UserBadge } from './user-badge.entity';

export const badgeEntities = [UserBadge];
