export const challengeEntities = [];
