import { isProvisionalRating } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Page } from '../common/pagination';
import type { UsersService } from '../users/users.service';
import type { RatingDto } from './dto/rating.dto';
import { listUserRatings, type SportRating } from './ratings.repository';

export class RatingsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {}

  /** The list is empty unless the athlete's default visibility includes the viewer. */
  async listRatings(viewerId: string, userId: string): Promise<Page<RatingDto>> {
    const { canViewRecords } = await this.users.getAthleteProfile(viewerId, userId);
    const ratings = canViewRecords ? await listUserRatings(this.context.database, userId) : [];
    return { items: ratings.map(toRatingDto), nextCursor: null };
  }
}

function toRatingDto(rating: SportRating): RatingDto {
  return {
    ...rating,
    rating: Math.round(rating.rating),
    deviation: Math.round(rating.deviation),
    isProvisional: isProvisionalRating(rating),
  };
}
