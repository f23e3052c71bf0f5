import type { CitiesService } from '../cities/cities.service';
import type { Context } from '../common/context';
import { NotFoundError } from '../common/errors';
import { createPage, type Page } from '../common/pagination';
import { TransactionHook } from '../common/transaction-hook';
import type { Athlete, AthleteProfile, AthleteSearch, OwnProfile, ProfileChanges } from './dto/user.dto';
import type { User } from './entities/user.entity';
import { toAthlete, toUserSummary } from './user.mapper';
import {
  findAthleteProfile,
  findOwnProfile,
  findVisibleUser,
  replaceUserSports,
  searchAthletes,
  updateUser,
} from './users.repository';

export class UsersService {
  readonly onProfileChanged = new TransactionHook<{ userId: string; changes: ProfileChanges }>();
  /** Runs when an account is deleted, before its rows are erased. Each feature removes it from its lists. */
  readonly onUserDeactivated = new TransactionHook<{ userId: string }>();

  constructor(
    private readonly context: Context,
    private readonly cities: CitiesService,
  ) {}

  async getOwnProfile(userId: string): Promise<OwnProfile> {
    const row = await findOwnProfile(this.context.database, userId);
    if (!row) throw new NotFoundError('user', userId);
    return {
      ...toUserSummary(row, this.context.mediaUrls),
      email: row.email,
      isEmailConfirmed: row.emailConfirmedAt !== null,
      phone: row.phone,
      hasPassword: row.passwordHash !== null,
      cityId: row.cityId,
      city: row.city,
      sports: row.sports,
      defaultVisibility: row.defaultVisibility,
      healthOptIn: row.healthOptIn,
      isEmailReminderEnabled: row.isEmailReminderEnabled,
      createdAt: row.createdAt,
    };
  }

  async updateProfile(userId: string, changes: ProfileChanges): Promise<OwnProfile> {
    const { sports, ...columns } = changes;
    if (changes.cityId) await this.cities.getCity(changes.cityId);
    await this.context.database.runTransaction(async (transaction) => {
      await updateUser(transaction, userId, columns);
      if (sports) await replaceUserSports(transaction, userId, sports);
      await this.onProfileChanged.runHandlers(transaction, { userId, changes });
    });
    return this.getOwnProfile(userId);
  }

  /** Throws `NotFoundError` for a deleted user and for a block in either direction. */
  async getVisibleUser(viewerId: string, userId: string): Promise<User> {
    const user = await findVisibleUser(this.context.database, viewerId, userId);
    if (!user) throw new NotFoundError('user', userId);
    return user;
  }

  async getAthleteProfile(viewerId: string, userId: string): Promise<AthleteProfile> {
    const row = await findAthleteProfile(this.context.database, viewerId, userId);
    if (!row) throw new NotFoundError('user', userId);
    return { ...row, ...toAthlete(row, this.context.mediaUrls) };
  }

  async searchAthletes(viewerId: string, search: AthleteSearch): Promise<Page<Athlete>> {
    const rows = await searchAthletes(this.context.database, viewerId, search);
    return createPage(
      rows,
      (row) => [row.isWordMatch, row.searchName, row.id],
      (row) => toAthlete(row, this.context.mediaUrls),
    );
  }
}
