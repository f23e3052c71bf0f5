import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export type ActivityEffort = ApiSchemas['ActivitySegmentEffort'];

export class NearbySegment extends createModelBase<ApiSchemas['NearbySegment']>() {}

export class Segment extends createModelBase<ApiSchemas['Segment']>() {}

export class OwnEffort extends createModelBase<ApiSchemas['OwnSegmentEffort'], 'startedAt'>() {
  @ToDate() startedAt!: Date;
}
