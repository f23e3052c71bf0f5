import type { Context } from '../common/context';
import type { OwnProfile } from '../users/dto/user.dto';
import { findUser, lockUsers, updateUser } from '../users/users.repository';
import type { UsersService } from '../users/users.service';
import type { MediaService } from './media.service';

export class AvatarsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
    private readonly media: MediaService,
  ) {}

  /** Replaces the avatar with an uploaded photo, or removes it for a null `mediaId`. */
  async setAvatar(userId: string, mediaId: string | null): Promise<OwnProfile> {
    await this.context.database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const previousMediaId = (await findUser(transaction, userId))?.avatarMediaId;
      if (previousMediaId === mediaId) return;
      if (mediaId) await this.media.attachPhoto(transaction, userId, mediaId);
      await updateUser(transaction, userId, { avatarMediaId: mediaId });
      if (previousMediaId) await this.media.deleteMedia(transaction, [previousMediaId]);
    });
    return this.users.getOwnProfile(userId);
  }
}
