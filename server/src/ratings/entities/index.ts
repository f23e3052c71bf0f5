import { RatingChange } from './rating-change.entity';
import { Rating } from './rating.entity';

export const ratingEntities = [Rating, RatingChange];
