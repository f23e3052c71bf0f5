export const rankingEntities = [];
