import { getFirstName, SPORT_CATALOGUE } from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export class Message extends createModelBase<ApiSchemas['Message'], 'sentAt'>() {
  @ToDate() sentAt!: Date;
}

export class Conversation extends createModelBase<ApiSchemas['Conversation'], 'lastMessageAt'>() {
  @ToDate() lastMessageAt!: Date | null;

  /** True for a direct conversation with an athlete whose account is deleted. */
  get hasDeletedPartner(): boolean {
    return !this.match && this.otherMembers.length === 0;
  }

  get title(): string {
    if (!this.match) return this.otherMembers[0]?.displayName ?? 'Former athlete';
    const { label } = SPORT_CATALOGUE[this.match.sport];
    const firstNames = this.otherMembers.map(({ displayName }) => getFirstName(displayName));
    return firstNames.length > 0 ? `${label} with ${firstNames.join(', ')}` : `${label} match`;
  }

  /** Returns the receipt of a message that the viewer sent. */
  getReceipt(sequenceNumber: number): { label: string; isRead: boolean } {
    const readerCount = this.otherMembers.filter(
      (member) => member.lastReadSequenceNumber >= sequenceNumber,
    ).length;
    if (readerCount === 0) return { label: 'Sent', isRead: false };
    return {
      label: readerCount === this.otherMembers.length ? 'Read' : `Read by ${readerCount}`,
      isRead: true,
    };
  }
}
