export const badgeEntities = [];
