import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

/** Keeps a late retry of an upload from restoring a deleted activity. */
@Entity('deleted_activities')
export class DeletedActivity {
  @PrimaryColumn('uuid') id!: string;
  @Index() @ReferencesUser() @Column('uuid') userId!: string;
}
