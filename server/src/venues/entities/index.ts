export const venueEntities = [];
