import { ATTACHMENT_TYPES, type AttachmentType } from '@outdo/domain';
import type { ChallengeReadsService } from '../challenges/challenge-reads.service';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ValidationError } from '../common/errors';
import { toMatch } from '../matches/match.mapper';
import { listVisibleMatches, lockShareableRecord } from './attachments.repository';
import type { NewPost, PostDto } from './dto/post.dto';
import type { PostRow } from './post.sql';

export type AttachedPostRow = PostRow & Pick<PostDto, 'match' | 'challenge'>;

const SHARING_RULES: Record<AttachmentType, string> = {
  activity: "must be the id of one of the caller's activities",
  match: "must be the id of one of the caller's confirmed matches",
  challenge: 'must be the id of a challenge that the caller can see',
};

export class AttachmentsService {
  constructor(
    private readonly context: Context,
    private readonly challenges: ChallengeReadsService,
  ) {}

  /** Returns the type of the post's attachment, or throws if the author may not share it. */
  async validateAttachment(
    transaction: Transaction,
    authorId: string,
    post: NewPost,
  ): Promise<AttachmentType | null> {
    for (const type of ATTACHMENT_TYPES) {
      const id = post[`${type}Id`];
      if (!id) continue;
      if (await lockShareableRecord(transaction, authorId, type, id)) return type;
      throw new ValidationError({ [`${type}Id`]: SHARING_RULES[type] }, 'attachment_unavailable');
    }
    return null;
  }

  /** Adds each post's match or challenge, with one query for each type that occurs. */
  async loadAttachments(viewerId: string, rows: PostRow[]): Promise<AttachedPostRow[]> {
    const references = rows.flatMap(({ id, challengeId, authorId }) =>
      challengeId ? [{ postId: id, challengeId, authorId }] : [],
    );
    const [matchRows, challenges] = await Promise.all([
      listVisibleMatches(
        this.context.database,
        viewerId,
        rows.flatMap(({ matchId }) => matchId ?? []),
      ),
      this.challenges.loadAttachments(viewerId, references),
    ]);
    const matchesById = new Map(matchRows.map((row) => [row.id, toMatch(row, viewerId, this.context)]));
    const challengesByPostId = new Map(references.map(({ postId }, index) => [postId, challenges[index]]));
    return rows.map((row) => ({
      ...row,
      match: row.matchId ? (matchesById.get(row.matchId) ?? null) : null,
      challenge: challengesByPostId.get(row.id) ?? null,
    }));
  }
}
