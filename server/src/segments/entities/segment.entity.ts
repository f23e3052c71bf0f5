import type { ActivitySport } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { User } from '../../users/entities/user.entity';

@Entity('segments')
@Index('segments_start_location', { synchronize: false })
@Index('segments_start_cells', { synchronize: false })
export class Segment {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') sport!: ActivitySport;
  @Column('text') polyline!: string;
  @Column('double precision') distanceM!: number;
  @Column('double precision', { nullable: true }) elevGainM!: number | null;
  /** Altitudes at equal distances from the start to the end. Empty without altitude. */
  @Column('json') altitudesM!: number[];
  @Column('double precision') startLat!: number;
  @Column('double precision') startLon!: number;
  @Column('double precision') endLat!: number;
  @Column('double precision') endLon!: number;
  /** An activity can match only if it crosses one of the start's grid cells and one of the end's. */
  @Column('integer', { array: true }) startCellIds!: number[];
  @Column('integer', { array: true }) endCellIds!: number[];
  /** The zone of the start, in which the leaderboard's day begins. */
  @Column('text') timeZone!: string;
  /** Null once the creator is erased: the segment stays for the other athletes. */
  @Index() @ForeignKey(() => User, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) createdBy!:
    string | null;
  @Column('timestamptz') createdAt!: Date;
}
