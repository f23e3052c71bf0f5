import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Challenge } from './challenge.entity';

/** An activity or a match that counts for a participant. */
@Entity('challenge_contributions')
export class ChallengeContribution {
  @ForeignKey(() => Challenge, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') challengeId!: string;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  /** The id of the activity or the match. */
  @PrimaryColumn('uuid') sourceId!: string;
  @Column('timestamptz') occurredAt!: Date;
  /** Metres, seconds, or 1 for a win. */
  @Column('double precision') value!: number;
  /** The participant's rank before and after the source arrived. Both are null if it was counted later. */
  @Column('integer', { nullable: true }) rankBefore!: number | null;
  @Column('integer', { nullable: true }) rankAfter!: number | null;
}
