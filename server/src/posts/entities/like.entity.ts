import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Post } from './post.entity';

@Entity('likes')
export class Like {
  @ForeignKey(() => Post, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') postId!: string;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
}
