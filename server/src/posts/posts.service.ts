import { randomUUID } from 'node:crypto';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError } from '../common/errors';
import { createPage, type InstantCursor, type Page, PAGE_QUERY_LIMIT } from '../common/pagination';
import type { MediaService } from '../media/media.service';
import type { UsersService } from '../users/users.service';
import type { AttachmentsService } from './attachments.service';
import type { NewPost, PostDto } from './dto/post.dto';
import { getPostPath } from './post-path';
import { toPost } from './post.mapper';
import type { PostRow } from './post.sql';
import {
  deletePostNotifications,
  deletePostMedia,
  deletePostRow,
  findVisiblePost,
  insertPostMedia,
  listFeedCandidates,
  listFeedPosts,
  listUserPosts,
  lockVisiblePost,
  upsertPost,
} from './posts.repository';

/** Exceeds a page, so that a few hidden attachments cause no second batch. */
const FEED_BATCH_SIZE = 26;

export class PostsService {
  constructor(
    private readonly context: Context,
    private readonly users: UsersService,
    private readonly media: MediaService,
    private readonly attachments: AttachmentsService,
  ) {}

  /** The last request with an `id` wins: the author may have edited the draft after a lost response. */
  async createPost(authorId: string, newPost: NewPost): Promise<{ post: PostDto; isNew: boolean }> {
    const { database, clock } = this.context;
    const id = newPost.id ?? randomUUID();
    const isNew = await database.runTransaction(async (transaction) => {
      const attachmentType = await this.attachments.validateAttachment(transaction, authorId, newPost);
      const createdAt = clock.getCurrentDate();
      const saved = await upsertPost(transaction, { ...newPost, id, authorId, attachmentType, createdAt });
      if (!saved) throw new ConflictError('post_id_taken', `id ${id} belongs to a post of another user`);
      await this.replaceMedia(transaction, authorId, id, newPost.mediaIds);
      return saved.isNew;
    });
    const post = await this.findPost(authorId, id);
    if (!post) throw new NotFoundError('post', id);
    return { post, isNew };
  }

  async getPost(viewerId: string, postId: string): Promise<PostDto> {
    const post = await this.findPost(viewerId, postId);
    if (!post) throw new NotFoundError('post', postId);
    return post;
  }

  /** Reads candidates in batches until a page of them is visible, or none is left. */
  async listFeed(viewerId: string, cursor: InstantCursor): Promise<Page<PostDto>> {
    const { database } = this.context;
    const rows: PostRow[] = [];
    let batchCursor = cursor;
    do {
      const candidates = await listFeedCandidates(database, viewerId, batchCursor, FEED_BATCH_SIZE);
      rows.push(
        ...(await listFeedPosts(
          database,
          viewerId,
          candidates.map(({ id }) => id),
        )),
      );
      const lastCandidate = candidates[FEED_BATCH_SIZE - 1];
      batchCursor = lastCandidate && [lastCandidate.createdAt, lastCandidate.id];
    } while (batchCursor && rows.length < PAGE_QUERY_LIMIT);
    return this.createPostPage(viewerId, rows);
  }

  async listUserPosts(viewerId: string, authorId: string, cursor: InstantCursor): Promise<Page<PostDto>> {
    await this.users.getVisibleUser(viewerId, authorId);
    return this.createPostPage(
      viewerId,
      await listUserPosts(this.context.database, viewerId, authorId, cursor),
    );
  }

  deletePost(userId: string, postId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const post = await lockVisiblePost(transaction, userId, postId);
      if (!post) throw new NotFoundError('post', postId);
      if (post.authorId !== userId)
        throw new ForbiddenError('forbidden', `only its author can delete post ${postId}`);
      await this.removePost(transaction, postId);
    });
  }

  /** Deletes a post with its media and notifications, without an access check. */
  async removePost(transaction: Transaction, postId: string): Promise<void> {
    const post = await deletePostRow(transaction, postId);
    if (!post) return;
    await this.media.deleteMedia(transaction, post.mediaIds);
    await deletePostNotifications(transaction, post.authorId, { path: getPostPath(postId) });
  }

  private async findPost(viewerId: string, postId: string): Promise<PostDto | undefined> {
    const row = await findVisiblePost(this.context.database, viewerId, postId);
    return row && (await this.createPostPage(viewerId, [row])).items[0];
  }

  private async replaceMedia(
    transaction: Transaction,
    authorId: string,
    postId: string,
    mediaIds: string[],
  ): Promise<void> {
    const previousIds = await deletePostMedia(transaction, postId);
    await this.media.deleteMedia(
      transaction,
      previousIds.filter((id) => !mediaIds.includes(id)),
    );
    await this.media.attachMedia(
      transaction,
      authorId,
      mediaIds.filter((id) => !previousIds.includes(id)),
    );
    await insertPostMedia(transaction, postId, mediaIds);
  }

  private async createPostPage(viewerId: string, rows: PostRow[]): Promise<Page<PostDto>> {
    return createPage(
      await this.attachments.loadAttachments(viewerId, rows),
      (row) => [row.createdAt, row.id],
      (row) => toPost(row, this.context.mediaUrls),
    );
  }
}
