import { MediaRecord } from './media.entity';

export const mediaEntities = [MediaRecord];
