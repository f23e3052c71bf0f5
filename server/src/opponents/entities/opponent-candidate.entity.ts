import type { Level, Sport, TrainingSummary, Visibility } from '@outdo/domain';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

/** Maps each audience to the summary of the activities that it may see. `private` is the owner's. */
export type TrainingByAudience = Record<Visibility, TrainingSummary | null>;

/** The search table of suggestions: one derived row per athlete and sport, rebuilt when a source changes. */
@Entity('opponent_candidates')
@Index('opponent_candidates_strength', { synchronize: false })
@Index('opponent_candidates_level_strength', { synchronize: false })
export class OpponentCandidate {
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') sport!: Sport;
  @Column('integer') cityId!: number;
  @Column('boolean') isOpenToPlay!: boolean;
  /** `calculateStrength` of the public data. */
  @Column('integer') strength!: number;
  @Column('text') level!: Level;
  @Column('integer') availabilityMask!: number;
  @Column('integer') rating!: number;
  @Column('integer') deviation!: number;
  @Column('integer') matchCount!: number;
  /** The last public activity for run and ride, else the last rated match. */
  @Column('timestamptz', { nullable: true }) lastActiveAt!: Date | null;
  /** Null outside run and ride. */
  @Column('json', { nullable: true }) trainingByAudience!: TrainingByAudience | null;
}
