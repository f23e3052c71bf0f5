import { Column, Entity, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('playing_profiles')
export class PlayingProfile {
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  /** Null until the athlete answers or skips the question. */
  @Column('integer', { nullable: true }) availabilityMask!: number | null;
  /** Null until the athlete uses the switch. Until then it is on exactly for a public athlete. */
  @Column('boolean', { nullable: true }) isOpenToPlay!: boolean | null;
}
