import type { ChallengeAccess, ChallengeType, Sport } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { City } from '../../cities/entities/city.entity';
import { User } from '../../users/entities/user.entity';

const IS_LISTED = "access = 'public' AND finalized_at IS NULL";

@Entity('challenges')
@Index(['createdAt', 'id'], { where: IS_LISTED })
@Index(['cityId', 'createdAt', 'id'], { where: IS_LISTED })
@Index('challenges_title_words', { synchronize: false })
export class Challenge {
  @PrimaryGeneratedColumn('uuid') id!: string;
  /** Null while the challenge has no participant. */
  @Index() @ForeignKey(() => User, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) ownerId!:
    string | null;
  @Column('text') title!: string;
  @Column('text') searchTitle!: string;
  @Column('text') description!: string;
  @Column('text') sport!: Sport;
  @Column('text') type!: ChallengeType;
  @Column('double precision', { nullable: true }) targetValue!: number | null;
  @Column('text') access!: ChallengeAccess;
  @Column('text', { unique: true }) inviteCode!: string;
  /** The creator's home city, which orders the public list. */
  @ForeignKey(() => City) @Column('integer', { nullable: true }) cityId!: number | null;
  /** YYYY-MM-DD in `timeZone`, like `endDate`. */
  @Column('text') startDate!: string;
  @Column('text') endDate!: string;
  @Column('text') timeZone!: string;
  @Column('timestamptz') startsAt!: Date;
  /** Exclusive. */
  @Column('timestamptz') endsAt!: Date;
  /** When the winners were announced. */
  @Column('timestamptz', { nullable: true }) finalizedAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
