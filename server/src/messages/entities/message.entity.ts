import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MediaRecord } from '../../media/entities/media.entity';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Conversation } from './conversation.entity';

@Entity('messages')
@Index(['conversationId', 'sequenceNumber'], { unique: true })
export class Message {
  /** Created by the client, so that a retry is stored once. */
  @PrimaryColumn('uuid') id!: string;
  @ForeignKey(() => Conversation, { onDelete: 'CASCADE' }) @Column('uuid') conversationId!: string;
  @Column('integer') sequenceNumber!: number;
  @Index() @ReferencesUser() @Column('uuid') senderId!: string;
  @Column('text') text!: string;
  @Index({ where: 'media_id IS NOT NULL' })
  @ForeignKey(() => MediaRecord, { onDelete: 'SET NULL' })
  @Column('uuid', { nullable: true })
  mediaId!: string | null;
  @Column('timestamptz') sentAt!: Date;
}
