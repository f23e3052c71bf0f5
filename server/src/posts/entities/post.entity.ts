import type { AttachmentType, Visibility } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Activity } from '../../activities/entities/activity.entity';
import { Challenge } from '../../challenges/entities/challenge.entity';
import { Match } from '../../matches/entities/match.entity';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('posts')
// With `visibility`, the feed reads its candidates from the index alone.
@Index(['authorId', 'createdAt', 'id', 'visibility'])
@Index(['activityId'], { where: 'activity_id IS NOT NULL' })
@Index(['matchId'], { where: 'match_id IS NOT NULL' })
@Index(['challengeId'], { where: 'challenge_id IS NOT NULL' })
export class Post {
  @PrimaryColumn('uuid') id!: string;
  @ReferencesUser() @Column('uuid') authorId!: string;
  @Column('text') text!: string;
  @Column('text') visibility!: Visibility;
  /** Outlives the attachment, so that deleting a hidden attachment cannot reveal its post. */
  @Column('text', { nullable: true }) attachmentType!: AttachmentType | null;
  @ForeignKey(() => Activity, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) activityId!:
    string | null;
  @ForeignKey(() => Match, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) matchId!:
    string | null;
  @ForeignKey(() => Challenge, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) challengeId!:
    string | null;
  @Column('integer', { default: 0 }) likeCount!: number;
  @Column('integer', { default: 0 }) commentCount!: number;
  @Column('timestamptz') createdAt!: Date;
}
