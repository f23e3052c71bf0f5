import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('opponent_skips')
export class OpponentSkip {
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') skippedUserId!: string;
  @Column('timestamptz') expiresAt!: Date;
}
