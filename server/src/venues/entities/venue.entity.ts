import type { OpeningPeriod, Sport } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

@Entity('venues')
@Index('venues_location', { synchronize: false })
export class Venue {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text', { default: '' }) description!: string;
  @Column('text') address!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lon!: number;
  @Column('text') timeZone!: string;
  @Column('text', { array: true }) sports!: Sport[];
  @Column('jsonb', { default: [] }) hours!: OpeningPeriod[];
  /** `hours` as minutes since Monday 00:00, for the "open now" filter. */
  @Column('int4multirange', { default: '{}' }) openMinutes!: string;
  @Column('boolean') participating!: boolean;
  @Column('boolean', { default: false }) isApprovalRequired!: boolean;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('venue_managers')
export class VenueManager {
  @ForeignKey(() => Venue, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') venueId!: string;
  @Index() @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
}
