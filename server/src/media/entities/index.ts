export const mediaEntities = [];
