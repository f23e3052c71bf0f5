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
  deletePostRow,
  findVisiblePost,
  insertPost,
  insertPostMedia,
  listFeedCandidates,
  listFeedPosts,
  listUserPosts,
  lockVisiblePost,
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

  /** Repeating a request with the same `id` returns the stored post. */
  async createPost(authorId: string, newPost: NewPost): Promise<{ post: PostDto; isNew: boolean }> {
    const { database, clock } = this.context;
    const id = newPost.id ?? randomUUID();
    const isNew = await database.runTransaction(async (transaction) => {
      const attachmentType = await this.attachments.validateAttachment(transaction, authorId, newPost);
      const createdAt = clock.getCurrentDate();
      if (!(await insertPost(transaction, { ...newPost, id, authorId, attachmentType, createdAt })))
        return false;
      await this.media.attachMedia(transaction, authorId, newPost.mediaIds);
      await insertPostMedia(transaction, id, newPost.mediaIds);
      return true;
    });
    const post = await this.findPost(authorId, id);
    if (post?.authorId !== authorId)
      throw new ConflictError('post_id_taken', `id ${id} belongs to a post of another user`);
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

  private async createPostPage(viewerId: string, rows: PostRow[]): Promise<Page<PostDto>> {
    return createPage(
      await this.attachments.loadAttachments(viewerId, rows),
      (row) => [row.createdAt, row.id],
      (row) => toPost(row, this.context.mediaUrls),
    );
  }
}
