import {
  calculateStrength,
  DEFAULT_LEVEL,
  isActivitySport,
  TRAINING_WINDOW_DAYS,
  type TrainingSummary,
  VISIBILITIES,
  type Visibility,
} from '@outdo/domain';
import { addMilliseconds, DAY_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import type { Job } from '../common/job-queue';
import { listUserRatings, type SportRating } from '../ratings/ratings.repository';
import { findUser, lockUsers } from '../users/users.repository';
import { type ActivityTotalsRow, listActivityTotals, replaceCandidates } from './candidate-writes.repository';
import type { TrainingByAudience } from './entities/opponent-candidate.entity';
import { getPlayingProfile } from './playing-profiles.repository';

const TRAINING_WINDOW_MS = TRAINING_WINDOW_DAYS * DAY_MS;
const TRAINING_WINDOW_WEEKS = TRAINING_WINDOW_DAYS / 7;

/** Keeps `opponent_candidates` equal to its sources: profile, playing profile, ratings and activities. */
export class CandidatesService {
  private readonly refreshJob: Job<{ userId: string }>;

  constructor(private readonly context: Context) {
    this.refreshJob = context.jobs.defineJob('refresh-opponent-candidates', ({ userId }) =>
      context.database.runTransaction(async (transaction) => {
        await lockUsers(transaction, [userId]);
        await this.refreshUser(transaction, userId);
      }),
    );
  }

  /** The caller holds the lock on the user's row. */
  async refreshUser(transaction: Transaction, userId: string): Promise<void> {
    const cityId = (await findUser(transaction, userId))?.cityId;
    if (!cityId) return this.removeUser(transaction, userId);

    const windowStart = addMilliseconds(this.context.clock.getCurrentDate(), -TRAINING_WINDOW_MS);
    const { availabilityMask, isOpenToPlay } = await getPlayingProfile(transaction, userId);
    const ratings = await listUserRatings(transaction, userId);
    const activityTotals = await listActivityTotals(transaction, userId, windowStart);
    const candidates = ratings.map((rating) => ({
      userId,
      cityId,
      availabilityMask,
      isOpenToPlay: isOpenToPlay && rating.level !== null,
      ...buildSportColumns(
        rating,
        activityTotals.filter(({ sport }) => sport === rating.sport),
      ),
    }));
    await replaceCandidates(transaction, userId, candidates);
  }

  removeUser(transaction: Transaction, userId: string): Promise<void> {
    return replaceCandidates(transaction, userId, []);
  }

  /** Refreshes the user again when the activity that started at `startedAt` leaves the training window. */
  async scheduleActivityExpiry(transaction: Transaction, userId: string, startedAt: Date): Promise<void> {
    await this.refreshJob.enqueue(transaction, { userId }, addMilliseconds(startedAt, TRAINING_WINDOW_MS));
  }
}

function buildSportColumns(sportRating: SportRating, totals: ActivityTotalsRow[]) {
  const { sport, rating, deviation, matchCount, lastPlayedAt } = sportRating;
  const level = sportRating.level ?? DEFAULT_LEVEL;
  const trainingByAudience: TrainingByAudience | null = isActivitySport(sport)
    ? {
        public: summarizeTraining(totals, 'public'),
        followers: summarizeTraining(totals, 'followers'),
        private: summarizeTraining(totals, 'private'),
      }
    : null;
  const lastPublicActivityAt =
    totals.find(({ visibility }) => visibility === 'public')?.lastStartedAt ?? null;
  return {
    sport,
    level,
    matchCount,
    trainingByAudience,
    rating: Math.round(rating),
    deviation: Math.round(deviation),
    strength: Math.round(
      calculateStrength(sport, { rating, level, training: trainingByAudience?.public ?? null }),
    ),
    lastActiveAt: isActivitySport(sport) ? lastPublicActivityAt : lastPlayedAt,
  };
}

/** Averages the activities whose visibility is `audience` or wider. */
function summarizeTraining(totals: ActivityTotalsRow[], audience: Visibility): TrainingSummary | null {
  const visibleTotals = totals.filter(
    ({ visibility }) => VISIBILITIES.indexOf(visibility) <= VISIBILITIES.indexOf(audience),
  );
  if (visibleTotals.length === 0) return null;
  const distanceM = visibleTotals.reduce((sum, row) => sum + row.distanceM, 0);
  const movingS = visibleTotals.reduce((sum, row) => sum + row.movingS, 0);
  return { speedMps: distanceM / movingS, weeklyDistanceM: Math.ceil(distanceM / TRAINING_WINDOW_WEEKS) };
}
