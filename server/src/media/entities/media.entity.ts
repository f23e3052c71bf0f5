import type { MediaType } from '@outdo/domain';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('media')
export class MediaRecord {
  @PrimaryColumn('uuid') id!: string;
  @Index() @ReferencesUser() @Column('uuid') userId!: string;
  @Column('text') type!: MediaType;
  @Column('integer') width!: number;
  @Column('integer') height!: number;
  @Column('real', { nullable: true }) durationS!: number | null;
  /** Set once, by the record that takes ownership of the upload and later deletes it. */
  @Column('boolean', { default: false }) isAttached!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
