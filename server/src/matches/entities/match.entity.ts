import type {
  Level,
  MatchFormat,
  MatchMode,
  MatchOutcome,
  MatchState,
  PeriodTable,
  SetFormat,
  Sport,
} from '@outdo/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { City } from '../../cities/entities/city.entity';
import { User } from '../../users/entities/user.entity';
import { Venue } from '../../venues/entities/venue.entity';

export const CANCELLATION_REASONS = ['organiser', 'noOpponent', 'denied', 'disputeExpired'] as const;
export type CancellationReason = (typeof CANCELLATION_REASONS)[number];

/** Declares a column that references a user. Erasing the user keeps the row, for the other participants. */
export function ReferencesOptionalUser(): PropertyDecorator {
  return ForeignKey(() => User, { onDelete: 'SET NULL' });
}

@Entity('matches')
@Index(['cityId', 'scheduledAt', 'id'], { where: 'is_listed' })
@Index(['venueId', 'scheduledAt', 'id'], { where: 'venue_id IS NOT NULL' })
export class Match {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') sport!: Sport;
  @Column('text') format!: MatchFormat;
  @Column('text', { nullable: true }) setFormat!: SetFormat | null;
  @Column('smallint', { nullable: true }) maxSetCount!: number | null;
  @Column('text') mode!: MatchMode;
  @Column('text') access!: 'invite' | 'public';
  @Column('text') state!: MatchState;
  @Index() @ReferencesOptionalUser() @Column('uuid', { nullable: true }) organiserId!: string | null;
  /** One element per team, null for a team without a name. */
  @Column('text', { array: true }) teamNames!: (string | null)[];
  @Column('smallint') teamSize!: number;
  @Column('text', { nullable: true }) minLevel!: Level | null;
  @Column('text', { nullable: true }) maxLevel!: Level | null;
  /** True while the match is public, scheduled and below its participant capacity. */
  @Column('boolean', { default: false }) isListed!: boolean;

  @Column('timestamptz') scheduledAt!: Date;
  /** The organiser's home city at creation, around which a public match is listed. */
  @ForeignKey(() => City) @Column('integer', { nullable: true }) cityId!: number | null;
  @ForeignKey(() => Venue, { onDelete: 'SET NULL' }) @Column('uuid', { nullable: true }) venueId!:
    string | null;
  @Column('text', { nullable: true }) locationName!: string | null;
  @Column('text', { nullable: true }) note!: string | null;
  @Column('timestamptz', { nullable: true }) proposedScheduledAt!: Date | null;
  @Index({ where: 'proposed_by IS NOT NULL' })
  @ReferencesOptionalUser()
  @Column('uuid', { nullable: true })
  proposedBy!: string | null;

  /** Set by the first submission: `scheduledAt`, or the submission time if that is earlier. */
  @Column('timestamptz', { nullable: true }) playedAt!: Date | null;
  @Column('jsonb', { nullable: true }) periods!: PeriodTable | null;
  @Column('text', { nullable: true }) outcome!: MatchOutcome | null;
  @Column('smallint', { nullable: true }) winnerTeamIndex!: number | null;
  @Index() @ReferencesOptionalUser() @Column('uuid', { nullable: true }) submittedBy!: string | null;
  @Column('smallint', { nullable: true }) submitterTeamIndex!: number | null;
  @Column('timestamptz', { nullable: true }) submittedAt!: Date | null;

  /** Unlike `submittedAt`, a correction leaves it unchanged. */
  @Column('timestamptz', { nullable: true })
  firstSubmittedAt!: Date | null;
  @Index({ where: 'disputed_by IS NOT NULL' })
  @ReferencesOptionalUser()
  @Column('uuid', { nullable: true })
  disputedBy!: string | null;
  @Column('timestamptz', { nullable: true }) disputedAt!: Date | null;
  @Column('text', { nullable: true }) disputeReason!: string | null;
  @Column('timestamptz', { nullable: true }) confirmedAt!: Date | null;
  /** Confirmed, and an opponent of the submitter accepted the match or approved the result. */
  @Column('boolean', { default: false }) isVerified!: boolean;
  /** Verified, competitive and not unfinished: the result gives points. Never reverts to false. */
  @Column('boolean', { default: false }) isCounted!: boolean;
  @Column('text', { nullable: true }) cancellationReason!: CancellationReason | null;
  @Column('timestamptz') createdAt!: Date;
}
