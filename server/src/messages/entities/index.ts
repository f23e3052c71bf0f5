export const messageEntities = [];
