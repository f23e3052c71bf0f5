export const matchEntities = [];
