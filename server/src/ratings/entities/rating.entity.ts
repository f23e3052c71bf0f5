import type { Sport } from '@outdo/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

/** Exists from an athlete's first rated match in a sport. Before it, the rating follows from the level. */
@Entity('ratings')
export class Rating {
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') sport!: Sport;
  @Column('double precision') rating!: number;
  @Column('double precision') deviation!: number;
  @Column('double precision') volatility!: number;
  @Column('integer') matchCount!: number;
  @Column('timestamptz') lastPlayedAt!: Date;
}
