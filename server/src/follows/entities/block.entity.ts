import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('blocks')
export class Block {
  @ReferencesUser() @PrimaryColumn('uuid') blockerId!: string;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') blockedId!: string;
  @Column('timestamptz') createdAt!: Date;
}
