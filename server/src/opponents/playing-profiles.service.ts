import type { Context } from '../common/context';
import { lockUsers } from '../users/users.repository';
import type { UsersService } from '../users/users.service';
import type { CandidatesService } from './candidates.service';
import type { PlayingProfileChanges, PlayingProfileDto, SharedAvailability } from './dto/playing-profile.dto';
import { getPlayingProfile, upsertPlayingProfile } from './playing-profiles.repository';

export class PlayingProfilesService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
    private readonly candidates: CandidatesService,
  ) {}

  getProfile(userId: string): Promise<PlayingProfileDto> {
    return getPlayingProfile(this.context.database, userId);
  }

  updateProfile(userId: string, changes: PlayingProfileChanges): Promise<PlayingProfileDto> {
    return this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      await upsertPlayingProfile(transaction, userId, changes);
      await this.candidates.refreshUser(transaction, userId);
      return getPlayingProfile(transaction, userId);
    });
  }

  /** The overlap is empty unless the other athlete is open to play: only that switch reveals free times. */
  async getSharedAvailability(viewerId: string, userId: string): Promise<SharedAvailability> {
    await this.users.getVisibleUser(viewerId, userId);
    const [own, other] = await Promise.all([this.getProfile(viewerId), this.getProfile(userId)]);
    return { sharedAvailabilityMask: other.isOpenToPlay ? own.availabilityMask & other.availabilityMask : 0 };
  }
}
