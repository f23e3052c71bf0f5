import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Post } from './post.entity';

@Entity('comments')
@Index(['postId', 'createdAt', 'id'])
export class Comment {
  @PrimaryColumn('uuid') id!: string;
  @ForeignKey(() => Post, { onDelete: 'CASCADE' }) @Column('uuid') postId!: string;
  @Index() @ReferencesUser() @Column('uuid') authorId!: string;
  @Column('text') text!: string;
  @Column('timestamptz') createdAt!: Date;
}
