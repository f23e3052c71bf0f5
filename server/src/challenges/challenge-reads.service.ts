import { getInvitePath } from '@outdo/domain';
import type { Context } from '../common/context';
import { NotFoundError } from '../common/errors';
import { createPage, type Page } from '../common/pagination';
import { idSchema } from '../common/schemas';
import type { LeaderboardPage, LeaderboardQuery } from '../leaderboards/dto/leaderboard.dto';
import type { LeaderboardsService, Standing } from '../leaderboards/leaderboards.service';
import { toUserSummary } from '../users/user.mapper';
import { getVisibleChallenge } from './challenge-access';
import { getLeaderboardKey } from './challenge-keys';
import {
  type AttachmentReference,
  type ChallengeRow,
  findChallengeDetail,
  listAttachments,
  listChallengeRows,
  listOwnChallenges,
  listPublicChallenges,
} from './challenge-reads.repository';
import { toChallenge, toChallengeAttachment } from './challenge.mapper';
import { findVisibleChallenge } from './challenges.repository';
import type {
  ChallengeAttachment,
  ChallengeDetail,
  ChallengeDto,
  ChallengeListQuery,
  ChallengeMemberDto,
  MemberListQuery,
} from './dto/challenge.dto';
import { listMembers } from './members.repository';

export class ChallengeReadsService {
  constructor(
    private readonly context: Context,
    private readonly leaderboards: LeaderboardsService,
  ) {}

  async getChallenge(viewerId: string, challengeId: string): Promise<ChallengeDetail> {
    const { database, mediaUrls, config } = this.context;
    const row = await findChallengeDetail(database, viewerId, challengeId);
    if (!row) throw new NotFoundError('challenge', challengeId);
    const challenge = this.toDto(row, await this.getStandings(viewerId, [row]));
    return {
      ...challenge,
      description: row.description,
      owner: row.owner && toUserSummary(row.owner, mediaUrls),
      inviteUrl: challenge.inviteCode && config.PUBLIC_URL + getInvitePath(challenge.inviteCode),
      isMuted: row.isMuted,
      winners: row.winners.map((winner) => toUserSummary(winner, mediaUrls)),
      winnerCount: row.winnerCount,
      invitationCount: row.invitationCount,
      topic: getLeaderboardKey(challengeId),
    };
  }

  async listChallenges(viewerId: string, query: ChallengeListQuery): Promise<Page<ChallengeDto>> {
    const listRows = query.scope === 'mine' ? listOwnChallenges : listPublicChallenges;
    const rows = await listRows(this.context.database, viewerId, query, this.context.clock.getCurrentDate());
    const standings = await this.getStandings(viewerId, rows);
    return createPage(
      rows,
      (row) => [row.groupIndex, row.sortKey, row.id],
      (row) => this.toDto(row, standings),
    );
  }

  /** The caller has checked that the viewer may see these challenges. */
  async listChallengesById(viewerId: string, challengeIds: string[]): Promise<ChallengeDto[]> {
    if (challengeIds.length === 0) return [];
    const rows = await listChallengeRows(this.context.database, viewerId, challengeIds);
    const standings = await this.getStandings(viewerId, rows);
    return rows.map((row) => this.toDto(row, standings));
  }

  async getLeaderboard(
    viewerId: string,
    challengeId: string,
    query: LeaderboardQuery,
  ): Promise<LeaderboardPage> {
    await getVisibleChallenge(this.context.database, viewerId, challengeId);
    return this.leaderboards.getPage(viewerId, getLeaderboardKey(challengeId), query);
  }

  async listMembers(
    viewerId: string,
    challengeId: string,
    query: MemberListQuery,
  ): Promise<Page<ChallengeMemberDto>> {
    const { database, mediaUrls } = this.context;
    const challenge = await getVisibleChallenge(database, viewerId, challengeId);
    return createPage(
      await listMembers(database, viewerId, challenge, query),
      (row) => [row.statusChangedAt, row.user.id],
      (row) => ({ ...row, user: toUserSummary(row.user, mediaUrls) }),
    );
  }

  /** Returns one result for each reference, in order: null when the viewer may not see the challenge. */
  async loadAttachments(
    viewerId: string,
    references: AttachmentReference[],
  ): Promise<(ChallengeAttachment | null)[]> {
    if (references.length === 0) return [];
    const rows = await listAttachments(this.context.database, viewerId, references);
    return references.map(({ challengeId, authorId }) => {
      const row = rows.find((candidate) => candidate.id === challengeId && candidate.authorId === authorId);
      return row ? toChallengeAttachment(row, this.context.clock.getCurrentDate()) : null;
    });
  }

  async canViewChallenge(viewerId: string, challengeId: string): Promise<boolean> {
    if (!idSchema.safeParse(challengeId).success) return false;
    return (await findVisibleChallenge(this.context.database, viewerId, challengeId)) !== undefined;
  }

  private async getStandings(viewerId: string, rows: ChallengeRow[]): Promise<Map<string, Standing>> {
    const keys = rows.filter((row) => row.viewerStatus === 'joined').map((row) => getLeaderboardKey(row.id));
    return keys.length === 0
      ? new Map()
      : this.leaderboards.getStandings(this.context.database, viewerId, keys);
  }

  private toDto(row: ChallengeRow, standings: Map<string, Standing>): ChallengeDto {
    const { clock, mediaUrls } = this.context;
    return toChallenge(row, standings.get(getLeaderboardKey(row.id)), clock.getCurrentDate(), mediaUrls);
  }
}
