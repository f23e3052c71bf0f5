import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { MediaRecord } from '../../media/entities/media.entity';
import { Post } from './post.entity';

@Entity('post_media')
export class PostMedia {
  @ForeignKey(() => Post, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') postId!: string;
  @PrimaryColumn('integer') sortIndex!: number;
  @ForeignKey(() => MediaRecord, { onDelete: 'CASCADE' }) @Column('uuid', { unique: true }) mediaId!: string;
}
