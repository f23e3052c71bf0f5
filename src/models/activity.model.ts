import type { Coordinate } from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { decodeRoutes } from '../utils/polyline';
import { createModelBase, ToDate } from './model';

export type ActivityAnalysisData = ApiSchemas['ActivityAnalysis'];
export type ActivityComparison = NonNullable<ActivityAnalysisData['comparison']>;

export class ActivitySummary extends createModelBase<ApiSchemas['ActivitySummary'], 'startedAt'>() {
  @ToDate() startedAt!: Date;

  /** Decodes the polyline on each read. */
  get routes(): Coordinate[][] {
    return decodeRoutes(this.polyline, this.polylineGapIndexes);
  }
}

export class Activity extends createModelBase<ApiSchemas['Activity'], 'startedAt'>() {
  @ToDate() startedAt!: Date;

  /** Decodes the polyline on each read. */
  get routes(): Coordinate[][] {
    return decodeRoutes(this.polyline, this.polylineGapIndexes);
  }
}
