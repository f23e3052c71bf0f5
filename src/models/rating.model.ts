import { plainToInstance, Transform } from 'class-transformer';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export class Rating extends createModelBase<ApiSchemas['Rating']>() {}

export class RatingChange extends createModelBase<ApiSchemas['RatingChange'], 'playedAt'>() {
  @ToDate() playedAt!: Date;

  get difference(): number {
    return this.ratingAfter - this.ratingBefore;
  }
}

export class RatingHistory extends createModelBase<ApiSchemas['RatingHistory'], 'changes'>() {
  @Transform(({ value }) => plainToInstance(RatingChange, value as object[]))
  changes!: RatingChange[];

  /** The rating before the first listed change, and after each change. */
  get ratingSeries(): number[] {
    return [
      this.changes[0]?.ratingBefore ?? this.rating,
      ...this.changes.map(({ ratingAfter }) => ratingAfter),
    ];
  }
}
