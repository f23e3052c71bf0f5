import type { ActivityExclusionReason, ActivitySource, ActivitySport, Visibility } from '@outdo/domain';
import { Column, Entity, Generated, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('activities')
@Index(['userId', 'startedAt', 'id'])
@Index(['userId', 'endedAt'])
export class Activity {
  /** Created by the client, which makes the upload idempotent. */
  @PrimaryColumn('uuid') id!: string;
  @ReferencesUser() @Column('uuid') userId!: string;
  /** The order of storage, which decides between duplicates of equal duration. */
  @Column('bigint') @Generated('increment') sequenceNumber!: number;
  @Column('text') sport!: ActivitySport;
  @Column('text') title!: string;
  @Column('text', { nullable: true }) notes!: string | null;
  @Column('text') visibility!: Visibility;
  @Column('text') source!: ActivitySource;
  @Column('timestamptz') startedAt!: Date;
  @Column('timestamptz') endedAt!: Date;
  @Column('double precision') distanceM!: number;
  @Column('integer') durationS!: number;
  @Column('integer') movingS!: number;
  @Column('double precision', { nullable: true }) avgPaceSPerKm!: number | null;
  @Column('double precision') avgSpeedMps!: number;
  @Column('double precision') maxSpeedMps!: number;
  @Column('double precision', { nullable: true }) elevGainM!: number | null;
  @Column('smallint', { nullable: true }) avgHr!: number | null;
  /** Null when the activity counts in competitions and badges. */
  @Column('text', { nullable: true }) exclusionReason!: ActivityExclusionReason | null;
  @Column('text') polyline!: string;
  @Column('integer', { array: true }) polylineGapIndexes!: number[];
  /** The route without its hidden zones, for every viewer but the owner. */
  @Column('text') trimmedPolyline!: string;
  @Column('integer', { array: true }) trimmedPolylineGapIndexes!: number[];
  @Column('timestamptz') createdAt!: Date;
}
