import type { ActivitySport } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Activity } from '../../activities/entities/activity.entity';
import { ReferencesUser } from '../../users/entities/user-reference';

/** An activity's fastest stretch of a standard distance, stored so that personal bests read no track. */
@Entity('best_efforts')
@Index(['userId', 'sport', 'distanceM', 'elapsedS'])
export class ActivityBestEffort {
  @ForeignKey(() => Activity, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') activityId!: string;
  @PrimaryColumn('double precision') distanceM!: number;
  @Column('integer') elapsedS!: number;
  /** Copied from the activity, like `sport`, so that a personal best is the first row of an index range. */
  @ReferencesUser() @Column('uuid') userId!: string;
  @Column('text') sport!: ActivitySport;
}
