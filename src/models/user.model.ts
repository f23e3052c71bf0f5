import { getFirstName } from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export type UserSummary = ApiSchemas['UserSummary'];
export type UserSport = ApiSchemas['OwnProfile']['sports'][number];

export class City extends createModelBase<ApiSchemas['City']>() {}

export class CurrentUser extends createModelBase<ApiSchemas['OwnProfile'], 'createdAt'>() {
  @ToDate() createdAt!: Date;

  get isOnboarded(): boolean {
    return this.cityId !== null && this.sports.length > 0 && this.defaultVisibility !== null;
  }
}

export class Athlete extends createModelBase<ApiSchemas['Athlete']>() {}

export class AthleteProfile extends createModelBase<ApiSchemas['AthleteProfile'], 'createdAt'>() {
  @ToDate() createdAt!: Date;

  get firstName(): string {
    return getFirstName(this.displayName);
  }
}
