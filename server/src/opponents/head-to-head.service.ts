import { calculateWinProbability } from '@outdo/domain';
import type { Context } from '../common/context';
import { ValidationError } from '../common/errors';
import { listUserRatings } from '../ratings/ratings.repository';
import type { UsersService } from '../users/users.service';
import type { HeadToHead, MatchRecord } from './dto/opponent.dto';
import { EMPTY_RECORD, listMatchRecords } from './match-records.repository';
import { getPlayingProfile } from './playing-profiles.repository';

export class HeadToHeadService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {}

  async getHeadToHead(viewerId: string, userId: string): Promise<HeadToHead> {
    if (viewerId === userId) throw new ValidationError({ id: 'must not be the own user id' });
    const { database } = this.context;
    const user = await this.users.getAthleteProfile(viewerId, userId);
    const [records, ownRatings, otherRatings, { isOpenToPlay }] = await Promise.all([
      listMatchRecords(database, viewerId, [userId]),
      listUserRatings(database, viewerId),
      listUserRatings(database, userId),
      getPlayingProfile(database, userId),
    ]);
    const isRatingVisible = user.canViewRecords || isOpenToPlay;

    const sports = ownRatings.flatMap((own) => {
      const other = otherRatings.find(({ sport }) => sport === own.sport);
      const record = records.find(({ sport }) => sport === own.sport);
      if (!other || (!record && (own.level === null || other.level === null))) return [];
      return {
        sport: own.sport,
        record: record ?? EMPTY_RECORD,
        viewerRating: Math.round(own.rating),
        rating: isRatingVisible ? Math.round(other.rating) : null,
        winProbability: isRatingVisible ? calculateWinProbability(own, other) : null,
      };
    });
    return {
      user,
      sports: sports.sort((left, right) => countMatches(right.record) - countMatches(left.record)),
    };
  }
}

function countMatches({ winCount, drawCount, lossCount }: MatchRecord): number {
  return winCount + drawCount + lossCount;
}
