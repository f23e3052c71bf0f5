import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

abstract class FollowColumns {
  @ReferencesUser() @PrimaryColumn('uuid') followerId!: string;
  @ReferencesUser() @PrimaryColumn('uuid') followeeId!: string;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('follows')
@Index(['followeeId', 'createdAt', 'followerId'])
export class Follow extends FollowColumns {}

/** A follow that the followee has not approved yet. It grants no access. */
@Entity('follow_requests')
@Index(['followeeId', 'createdAt', 'followerId'])
export class FollowRequest extends FollowColumns {}
