export const reportEntities = [];
