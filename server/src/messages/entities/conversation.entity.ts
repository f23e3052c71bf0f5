import { Column, Entity, ForeignKey, Index, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';
import { Match } from '../../matches/entities/match.entity';
import { ReferencesUser } from '../../users/entities/user-reference';

/** Belongs either to a match or to a pair of users. */
@Entity('conversations')
@Index(['lowerUserId', 'higherUserId'], { unique: true })
export class Conversation {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ForeignKey(() => Match, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true, unique: true })
  matchId!: string | null;
  /** The pair is ordered by id, so that it has one conversation whoever starts it. A deleted account's side is null. */
  @ReferencesUser() @Column('uuid', { nullable: true }) lowerUserId!: string | null;
  @Index() @ReferencesUser() @Column('uuid', { nullable: true }) higherUserId!: string | null;
  @Column('integer', { default: 0 }) lastSequenceNumber!: number;
}

@Entity('conversation_members')
@Index(['userId', 'lastMessageAt', 'conversationId'])
export class ConversationMember {
  @ForeignKey(() => Conversation, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') conversationId!: string;
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @Column('integer', { default: 0 }) lastReadSequenceNumber!: number;
  /** The sort key of the member's list. Null until a message reaches the member. */
  @Column('timestamptz', { nullable: true }) lastMessageAt!: Date | null;
}
