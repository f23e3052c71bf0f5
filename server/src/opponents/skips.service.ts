import { SKIP_DURATION_DAYS, type Sport } from '@outdo/domain';
import { addMilliseconds, DAY_MS } from '../common/clock';
import type { Context } from '../common/context';
import { ValidationError } from '../common/errors';
import type { UsersService } from '../users/users.service';
import { deleteExpiredSkips, deleteSkip, deleteSportSkips, upsertSkip } from './skips.repository';

export class SkipsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
  ) {}

  async skipUser(userId: string, skippedUserId: string): Promise<void> {
    if (userId === skippedUserId) throw new ValidationError({ id: 'must not be the own user id' });
    await this.users.getVisibleUser(userId, skippedUserId);
    const { database, clock } = this.context;
    const now = clock.getCurrentDate();
    await deleteExpiredSkips(database, userId, now);
    await upsertSkip(database, {
      userId,
      skippedUserId,
      expiresAt: addMilliseconds(now, SKIP_DURATION_DAYS * DAY_MS),
    });
  }

  undoSkip(userId: string, skippedUserId: string): Promise<void> {
    return deleteSkip(this.context.database, userId, skippedUserId);
  }

  undoSportSkips(userId: string, sport: Sport): Promise<void> {
    return deleteSportSkips(this.context.database, userId, sport);
  }
}
