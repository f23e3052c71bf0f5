import { isProvisionalRating, type Sport } from '@outdo/domain';
import type { Context } from '../common/context';
import { NotFoundError } from '../common/errors';
import type { Page } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import type { UsersService } from '../users/users.service';
import type { RatingDto, RatingHistory } from './dto/rating.dto';
import { listRatingChanges } from './rating-changes.repository';
import { getUserRating, listUserRatings, type SportRating } from './ratings.repository';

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

  async getHistory(viewerId: string, userId: string, sport: Sport): Promise<RatingHistory> {
    const { database, mediaUrls } = this.context;
    const user = await this.users.getAthleteProfile(viewerId, userId);
    if (!user.canViewRecords) throw new NotFoundError('rating history of user', userId);
    const [rating, rows] = await Promise.all([
      getUserRating(database, userId, sport),
      listRatingChanges(database, viewerId, { userId, sport }),
    ]);
    const changes = rows.map(({ match, ...change }) => ({
      ...change,
      match: match && { ...match, opponents: match.opponents.map((row) => toUserSummary(row, mediaUrls)) },
    }));
    return { ...toRatingDto(rating), user, changes };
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
