import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import type { NotificationCategory } from '../dto/notification.dto';

@Entity('notifications')
@Index(['userId', 'createdAt', 'id'])
@Index(['userId', 'path'], { where: 'read_at IS NULL' })
@Index(['userId', 'deduplicationKey'], { unique: true })
export class Notification {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferencesUser() @Column('uuid') userId!: string;
  @Index() @ReferencesUser() @Column('uuid', { nullable: true }) actorId!: string | null;
  @Column('text') category!: NotificationCategory;
  @Column('text') type!: string;
  @Column('text') title!: string;
  @Column('text') body!: string;
  @Column('text') path!: string;
  @Column('text', { nullable: true }) deduplicationKey!: string | null;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) readAt!: Date | null;
  @Column('timestamptz', { nullable: true }) emailedAt!: Date | null;
}
