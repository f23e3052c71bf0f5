import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { City } from '../../cities/entities/city.entity';
import { ReferencesUser } from '../../users/entities/user-reference';

/** The owner's home city when the activity was uploaded, so that a move does not take the distance along. */
@Entity('activity_cities')
export class ActivityCity {
  /** Not a foreign key: after a deletion, the row still names the ranking to recalculate. */
  @PrimaryColumn('uuid') activityId!: string;
  @Index() @ReferencesUser() @Column('uuid') userId!: string;
  @ForeignKey(() => City) @Column('integer') cityId!: number;
}
