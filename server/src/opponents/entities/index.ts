export const opponentEntities = [];
