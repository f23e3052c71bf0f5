export const ratingEntities = [];
