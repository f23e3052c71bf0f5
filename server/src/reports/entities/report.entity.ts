import type { ReportReason, ReportTargetType } from '@outdo/domain';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ReferencesUser } from '../../users/entities/user-reference';

export const REPORT_RESOLUTIONS = ['dismissed', 'removed'] as const;
export type ReportResolution = (typeof REPORT_RESOLUTIONS)[number];

@Entity('reports')
@Index(['targetId', 'reporterId'], { unique: true, where: 'resolution IS NULL' })
export class Report {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Index() @ReferencesUser() @Column('uuid') reporterId!: string;
  @Column('text') targetType!: ReportTargetType;
  /** Has no foreign key: the table depends on `targetType`, and a report outlives its target. */
  @Column('uuid') targetId!: string;
  @Index() @ReferencesUser() @Column('uuid') targetOwnerId!: string;
  /** The target's text, title or name when it was reported. */
  @Column('text') targetText!: string;
  @Column('text') reason!: ReportReason;
  @Column('text') note!: string;
  @Column('timestamptz') createdAt!: Date;
  @Column('text', { nullable: true }) resolution!: ReportResolution | null;
  @Column('timestamptz', { nullable: true }) resolvedAt!: Date | null;
}
