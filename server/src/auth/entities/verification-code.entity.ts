import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('verification_codes')
export class VerificationCode {
  /** The keyed hash of the phone number or email address that received the code. */
  @PrimaryColumn('text') recipientHash!: string;
  @Column('text') codeHash!: string;
  @Column('integer') attemptCount!: number;
  @Column('timestamptz') expiresAt!: Date;
}
