import type { MatchResult, Sport } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Match } from '../../matches/entities/match.entity';
import { ReferencesUser } from '../../users/entities/user-reference';

/** One row per participant of a rated match. */
@Entity('rating_changes')
@Index('rating_changes_recent', { synchronize: false })
@Index(['matchId', 'userId'], { unique: true })
export class RatingChange {
  /** Increases in the order in which the changes were applied. */
  @PrimaryGeneratedColumn('identity', { type: 'integer' }) id!: number;
  @ReferencesUser() @Column('uuid') userId!: string;
  @Column('text') sport!: Sport;
  @ForeignKey(() => Match, { onDelete: 'CASCADE' }) @Column('uuid') matchId!: string;
  @Column('smallint') teamIndex!: number;
  @Column('text') result!: MatchResult;
  @Column('timestamptz') playedAt!: Date;
  @Column('integer') ratingBefore!: number;
  @Column('integer') ratingAfter!: number;
}
