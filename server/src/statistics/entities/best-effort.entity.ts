import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Activity } from '../../activities/entities/activity.entity';

/** An activity's fastest stretch of a standard distance, stored so that personal bests read no track. */
@Entity('best_efforts')
export class ActivityBestEffort {
  @ForeignKey(() => Activity, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') activityId!: string;
  @PrimaryColumn('double precision') distanceM!: number;
  @Column('integer') elapsedS!: number;
}
