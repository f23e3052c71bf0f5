import type { Visibility } from '@outdo/domain';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryGeneratedColumn } from 'typeorm';
import { City } from '../../cities/entities/city.entity';

@Entity('users')
@Index(['searchName', 'id'])
@Index(['cityId', 'searchName', 'id'])
@Index('users_name_words', { synchronize: false })
@Index('users_visibility', { synchronize: false })
export class User {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text', { nullable: true, unique: true }) email!: string | null;
  @Column('timestamptz', { nullable: true }) emailConfirmedAt!: Date | null;
  @Column('text', { nullable: true, unique: true }) phone!: string | null;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('text') displayName!: string;
  @Column({ type: 'text', collation: 'C' }) searchName!: string;
  @Column('uuid', { nullable: true }) avatarMediaId!: string | null;
  @ForeignKey(() => City) @Column('integer', { nullable: true }) cityId!: number | null;
  /** Null until onboarding, which every rule treats as `private`. */
  @Column('text', { nullable: true }) defaultVisibility!: Visibility | null;
  @Column('boolean', { default: false }) healthOptIn!: boolean;
  @Column('boolean', { default: true }) isEmailReminderEnabled!: boolean;
  /** Seeds the offset of the hidden zones around route ends. Never part of a response. */
  @Column('uuid') @Generated('uuid') routeSecret!: string;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) deletedAt!: Date | null;
}
