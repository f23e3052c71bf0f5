import { Check, Column, Entity, Exclusion, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Venue } from './venue.entity';

@Entity('slots')
@Index(['venueId', 'startsAt'])
@Check('slots_within_capacity', 'booked_count BETWEEN 0 AND capacity')
@Check('slots_positive_duration', 'starts_at < ends_at')
@Exclusion(
  'slots_without_overlap',
  'USING gist (venue_id WITH =, lower(court_name) WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (removed_at IS NULL)',
)
export class Slot {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ForeignKey(() => Venue, { onDelete: 'CASCADE' }) @Column('uuid') venueId!: string;
  @Column('text') courtName!: string;
  @Column('timestamptz') startsAt!: Date;
  @Column('timestamptz') endsAt!: Date;
  @Column('integer') capacity!: number;
  /** The number of its bookings that are not cancelled. */
  @Column('integer', { default: 0 }) bookedCount!: number;
  /** A removed slot keeps its row, so that its cancelled bookings keep their time and court. */
  @Column('timestamptz', { nullable: true }) removedAt!: Date | null;
}
