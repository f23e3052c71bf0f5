import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('leaderboards')
export class Leaderboard {
  @PrimaryGeneratedColumn('increment') id!: number;
  /** `<kind>:<id>`, which is also the leaderboard's socket topic. */
  @Column('text', { unique: true }) key!: string;
  @Column('integer', { default: 0 }) entryCount!: number;
  /** The end of the local day to which the entries' `dayStartRank` belongs. */
  @Column('timestamptz') snapshotExpiresAt!: Date;
}
