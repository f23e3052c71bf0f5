import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Activity } from '../../activities/entities/activity.entity';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Segment } from './segment.entity';

/** One pass of a segment. Its visibility is its activity's. */
@Entity('segment_efforts')
@Index(['activityId', 'segmentId', 'lapIndex'], { unique: true })
@Index(['segmentId', 'userId', 'startedAt', 'id'])
export class SegmentEffort {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ForeignKey(() => Segment, { onDelete: 'CASCADE' }) @Column('uuid') segmentId!: string;
  @ForeignKey(() => Activity, { onDelete: 'CASCADE' }) @Column('uuid') activityId!: string;
  @Index() @ReferencesUser() @Column('uuid') userId!: string;
  @Column('integer') lapIndex!: number;
  @Column('integer') elapsedS!: number;
  @Column('timestamptz') startedAt!: Date;
  /** Such an effort would locate a route end, so only the owner sees it on the activity. */
  @Column('boolean') isInHiddenZone!: boolean;
}
