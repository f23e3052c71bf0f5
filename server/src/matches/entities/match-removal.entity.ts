import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Match } from './match.entity';

/** A user whom the organiser removed, and who therefore cannot join again without an invitation. */
@Entity('match_removals')
export class MatchRemoval {
  @ForeignKey(() => Match, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') matchId!: string;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
}
