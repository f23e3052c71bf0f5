import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('sessions')
export class StoredSession {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Index() @ReferencesUser() @Column('uuid') userId!: string;
  @Index() @Column('text') tokenHash!: string;
  /** Stays valid until its successor is used, so that a retry after a lost response succeeds. */
  @Index() @Column('text', { nullable: true }) previousTokenHash!: string | null;
  @Column('timestamptz') expiresAt!: Date;
}
