import type { Coordinate, TrackAnalysis, TrackPause } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Activity } from './activity.entity';

/** The large values of an activity, which no list reads. */
@Entity('activity_tracks')
@Index('activity_tracks_cells', { synchronize: false })
export class ActivityTrack {
  @ForeignKey(() => Activity, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') activityId!: string;
  @Column('bytea') points!: Buffer;
  /** Separate from `points`, so that one UPDATE erases it. */
  @Column('bytea', { nullable: true }) heartRates!: Buffer | null;
  @Column('json') pauses!: TrackPause[];
  @Column('json') hiddenZones!: Coordinate[];
  /** The map grid cells that the route crosses, to find the activities that can match a new segment. */
  @Column('integer', { array: true }) cellIds!: number[];
  /** A few coordinates at equal distances, to recognise the same route. */
  @Column('json') routeSignature!: Coordinate[];
  @Column('json') analysis!: TrackAnalysis;
  /** The analysis of the route without its hidden zones, for every viewer but the owner. */
  @Column('json') trimmedAnalysis!: TrackAnalysis;
}
