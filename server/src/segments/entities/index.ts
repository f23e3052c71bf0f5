export const segmentEntities = [];
