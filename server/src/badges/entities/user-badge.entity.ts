import { Column, Entity, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

/** An unlocked badge. Progress towards a locked one is calculated on read. */
@Entity('user_badges')
export class UserBadge {
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') badgeId!: string;
  @Column('timestamptz') unlockedAt!: Date;
}
