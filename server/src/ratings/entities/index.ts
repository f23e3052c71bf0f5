import { Rating } from './rating.entity';

export const ratingEntities = [Rating];
