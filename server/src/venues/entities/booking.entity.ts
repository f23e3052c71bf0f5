import type { BookingState, CancellationSource } from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';
import { Slot } from './slot.entity';

@Entity('bookings')
@Index(['slotId', 'userId'], { unique: true, where: "state <> 'cancelled'" })
export class Booking {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Index() @ForeignKey(() => Slot, { onDelete: 'CASCADE' }) @Column('uuid') slotId!: string;
  @Index() @ReferencesUser() @Column('uuid') userId!: string;
  /** `completed` is derived on read: a confirmed booking whose slot has ended. */
  @Column('text') state!: Exclude<BookingState, 'completed'>;
  @Column('text', { nullable: true }) cancellationSource!: CancellationSource | null;
  @Column('text', { nullable: true }) cancellationReason!: string | null;
  @Column('timestamptz') createdAt!: Date;
}
