import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { User } from '../../users/entities/user.entity';
import { Challenge } from './challenge.entity';

/** A `codeHolder` has entered the current invite code and has not joined. */
export type MemberStatus = 'joined' | 'invited' | 'codeHolder' | 'declined' | 'removed';

/** An athlete's relation to a challenge. */
@Entity('challenge_members')
@Index(['challengeId', 'status', 'statusChangedAt', 'userId'])
@Index(['challengeId'], { where: 'is_winner' })
@Index(['userId', 'status'])
export class ChallengeMember {
  @ForeignKey(() => Challenge, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') challengeId!: string;
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @Column('text') status!: MemberStatus;
  @Index() @ForeignKey(() => User, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) inviterId!:
    string | null;
  @Column('boolean', { default: false }) isMuted!: boolean;
  /** Set once, when the standings become final. */
  @Column('boolean', { default: false }) isWinner!: boolean;
  @Column('timestamptz') statusChangedAt!: Date;
}
