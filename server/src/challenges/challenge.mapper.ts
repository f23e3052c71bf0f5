import { getChallengeState } from '@outdo/domain';
import type { MediaUrls } from '../common/media-urls';
import type { Standing } from '../leaderboards/leaderboards.service';
import { toUserSummary } from '../users/user.mapper';
import type { AttachmentRow, ChallengeRow } from './challenge-reads.repository';
import type { ChallengeAttachment, ChallengeDto } from './dto/challenge.dto';

const MEMBERSHIPS = {
  joined: 'joined',
  invited: 'invited',
  removed: 'removed',
  codeHolder: 'none',
  declined: 'none',
} as const;

function toBaseFields(row: ChallengeRow | AttachmentRow, now: Date) {
  const { id, title, sport, type, targetValue, access, startDate, endDate, timeZone, startsAt, endsAt } = row;
  return {
    id,
    title,
    sport,
    type,
    targetValue,
    access,
    startDate,
    endDate,
    timeZone,
    startsAt,
    endsAt,
    state: getChallengeState(row, now),
    isFinal: row.finalizedAt !== null,
    participantCount: row.participantCount,
  };
}

export function toChallenge(
  row: ChallengeRow,
  standing: Standing | undefined,
  now: Date,
  mediaUrls: MediaUrls,
): ChallengeDto {
  return {
    ...toBaseFields(row, now),
    ownerId: row.ownerId,
    inviteCode: row.viewerStatus === 'joined' ? row.inviteCode : null,
    membership: row.viewerStatus ? MEMBERSHIPS[row.viewerStatus] : 'none',
    inviter: row.inviter && toUserSummary(row.inviter, mediaUrls),
    isWinner: row.isWinner,
    leaders: row.leaders.map((leader) => toUserSummary(leader, mediaUrls)),
    viewerEntry: standing?.viewerEntry ?? null,
  };
}

export function toChallengeAttachment(row: AttachmentRow, now: Date): ChallengeAttachment {
  return { ...toBaseFields(row, now), authorEntry: row.authorEntry };
}
