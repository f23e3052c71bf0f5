import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MediaRecord } from '../../media/entities/media.entity';
import { Venue } from './venue.entity';

@Entity('venue_photos')
@Index(['venueId', 'sortIndex'])
export class VenuePhoto {
  @ForeignKey(() => MediaRecord, { onDelete: 'CASCADE' }) @PrimaryColumn('uuid') mediaId!: string;
  @ForeignKey(() => Venue, { onDelete: 'CASCADE' }) @Column('uuid') venueId!: string;
  @Column('smallint') sortIndex!: number;
}
