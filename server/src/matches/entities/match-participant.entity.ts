import type { MatchResult } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { City } from '../../cities/entities/city.entity';
import { Match, ReferencesOptionalUser } from './match.entity';

@Entity('match_participants')
@Index(['matchId', 'userId'], { unique: true })
@Index('match_participants_sides', { synchronize: false })
@Index(['userId', 'historyDate', 'matchId'])
@Index(['userId'], { where: 'history_date IS NULL OR NOT has_accepted' })
export class MatchParticipant {
  /** Increases in joining order. */
  @PrimaryGeneratedColumn('identity', { type: 'integer' }) id!: number;
  @ForeignKey(() => Match, { onDelete: 'CASCADE' }) @Column('uuid') matchId!: string;
  /** Null once the account is deleted. */
  @ReferencesOptionalUser() @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('smallint') teamIndex!: number;
  @Column('boolean') hasAccepted!: boolean;
  @Column('boolean', { default: false }) hasSubmitted!: boolean;
  /** The invitation is not delivered, because of a block with an earlier participant. A submission clears it. */
  @Column('boolean', { default: false }) isWithheld!: boolean;
  /** Set when the match is verified, also for a friendly one. Stays null for an unfinished match. */
  @Column('text', { nullable: true }) result!: MatchResult | null;
  /** The home city on the day of the match. */
  @ForeignKey(() => City) @Column('integer', { nullable: true }) cityId!: number | null;
  /** The sort key of a user's history: null until the match is confirmed or cancelled, then its date. */
  @Column('timestamptz', { nullable: true }) historyDate!: Date | null;
}
