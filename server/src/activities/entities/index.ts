export const activityEntities = [];
