export const postEntities = [];
