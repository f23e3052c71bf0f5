import { getCancellationDeadline } from '@outdo/domain';
import { plainToInstance, Transform } from 'class-transformer';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export class NearbyVenue extends createModelBase<ApiSchemas['NearbyVenue'], 'nextFreeSlotAt'>() {
  @ToDate() nextFreeSlotAt!: Date | null;
}

export class ManagedVenue extends createModelBase<ApiSchemas['ManagedVenue'], 'nextFreeSlotAt'>() {
  @ToDate() nextFreeSlotAt!: Date | null;
}

export class Venue extends createModelBase<ApiSchemas['Venue'], 'nextFreeSlotAt' | 'lastSlotAt'>() {
  @ToDate() nextFreeSlotAt!: Date | null;
  @ToDate() lastSlotAt!: Date | null;
}

export class Booking extends createModelBase<ApiSchemas['Booking'], 'startsAt' | 'endsAt' | 'createdAt'>() {
  @ToDate() startsAt!: Date;
  @ToDate() endsAt!: Date;
  @ToDate() createdAt!: Date;

  get isActive(): boolean {
    return this.state === 'requested' || this.state === 'confirmed';
  }

  get cancellationDeadline(): Date {
    return getCancellationDeadline(this.startsAt);
  }
}

class Slot extends createModelBase<ApiSchemas['Slot'], 'startsAt' | 'endsAt'>() {
  @ToDate() startsAt!: Date;
  @ToDate() endsAt!: Date;

  get remainingCapacity(): number {
    return this.capacity - this.bookedCount;
  }

  get durationMin(): number {
    return Math.round((this.endsAt.getTime() - this.startsAt.getTime()) / 60_000);
  }
}

export class CalendarSlot extends Slot {
  isBookedByViewer!: boolean;

  get isBookable(): boolean {
    return this.remainingCapacity > 0 && !this.isBookedByViewer;
  }
}

export class ScheduledSlot extends Slot {
  @Transform(({ value }) => plainToInstance(Booking, value as object[])) bookings!: Booking[];
}

export class PlannedSlot extends createModelBase<ApiSchemas['PlannedSlot'], 'startsAt' | 'endsAt'>() {
  @ToDate() startsAt!: Date;
  @ToDate() endsAt!: Date;
}
