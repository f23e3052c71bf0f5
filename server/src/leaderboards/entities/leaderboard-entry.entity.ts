import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Leaderboard } from './leaderboard.entity';

@Entity('leaderboard_entries')
@Index(['leaderboardId', 'sortKey', 'userId'])
export class LeaderboardEntry {
  @ForeignKey(() => Leaderboard, { onDelete: 'CASCADE' }) @PrimaryColumn('integer') leaderboardId!: number;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  /** Whole metres, seconds, wins or points. Null when nothing counts yet. */
  @Column('integer', { nullable: true }) value!: number | null;
  /** Lower is better on every leaderboard. */
  @Column('integer') sortKey!: number;
  /** The number of activities, efforts or matches behind the value. */
  @Column('integer') sourceCount!: number;
  @Column('integer') winCount!: number;
  @Column('integer', { nullable: true }) dayStartRank!: number | null;
}
