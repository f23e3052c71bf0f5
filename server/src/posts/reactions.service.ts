import { randomUUID } from 'node:crypto';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError } from '../common/errors';
import { createPage, type InstantCursor, type Page } from '../common/pagination';
import type { NotificationsService } from '../notifications/notifications.service';
import { toUserSummary } from '../users/user.mapper';
import { findUser, lockUsers } from '../users/users.repository';
import {
  type CommentRow,
  deleteCommentRow,
  deleteUserComments,
  findVisibleComment,
  insertComment,
  listComments,
} from './comments.repository';
import type { CommentDto } from './dto/comment.dto';
import { deleteLike, deleteUserLikes, insertLike } from './likes.repository';
import { getPostPath } from './post-path';
import { deletePostNotifications, findVisiblePost, lockVisiblePost } from './posts.repository';

const EXCERPT_LENGTH = 120;

/** Likes and comments. */
export class ReactionsService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationsService,
  ) {}

  likePost(userId: string, postId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const { user, post } = await lockUserAndPost(transaction, userId, postId);
      if (!(await insertLike(transaction, { postId, userId }))) return;
      await this.notifications.sendNotification(transaction, {
        userIds: [post.authorId],
        actorId: userId,
        category: 'post',
        type: 'postLiked',
        title: `${user.displayName} liked your post`,
        body: createExcerpt(post.text) || 'See your post.',
        path: getPostPath(postId),
        deduplicationKey: `postLiked:${postId}:${userId}`,
      });
    });
  }

  unlikePost(userId: string, postId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await lockUserAndPost(transaction, userId, postId);
      await deleteLike(transaction, { postId, userId });
    });
  }

  /** A repeated `id` returns the stored comment. */
  createComment(
    authorId: string,
    postId: string,
    text: string,
    id: string = randomUUID(),
  ): Promise<CommentDto> {
    const comment = { id, postId, authorId, text, createdAt: this.context.clock.getCurrentDate() };
    return this.context.database.runTransaction(async (transaction) => {
      const { user, post } = await lockUserAndPost(transaction, authorId, postId);
      if (!(await insertComment(transaction, comment))) {
        const storedComment = await findVisibleComment(transaction, authorId, id);
        if (storedComment?.authorId !== authorId || storedComment.postId !== postId)
          throw new ConflictError('comment_id_taken', `id ${id} belongs to another comment`);
        return this.toDto({ ...storedComment, author: user });
      }
      await this.notifications.sendNotification(transaction, {
        userIds: [post.authorId],
        actorId: authorId,
        category: 'post',
        type: 'postCommented',
        title: `${user.displayName} commented on your post`,
        body: createExcerpt(text),
        path: getPostPath(postId),
        deduplicationKey: getCommentNotificationKey(comment.id),
      });
      return this.toDto({ ...comment, author: user });
    });
  }

  async listComments(viewerId: string, postId: string, cursor: InstantCursor): Promise<Page<CommentDto>> {
    const { database } = this.context;
    if (!(await findVisiblePost(database, viewerId, postId))) throw new NotFoundError('post', postId);
    return createPage(
      await listComments(database, viewerId, postId, cursor),
      (row) => [row.createdAt, row.id],
      (row) => this.toDto(row),
    );
  }

  deleteComment(userId: string, commentId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const comment = await findVisibleComment(transaction, userId, commentId);
      if (!comment) throw new NotFoundError('comment', commentId);
      if (userId !== comment.authorId && userId !== comment.postAuthorId) {
        throw new ForbiddenError(
          'forbidden',
          `only its author or the post's author can delete comment ${commentId}`,
        );
      }
      await this.removeComment(transaction, commentId);
    });
  }

  /** Deletes a comment and its notification without an access check. */
  async removeComment(transaction: Transaction, commentId: string): Promise<void> {
    const comment = await deleteCommentRow(transaction, commentId);
    if (!comment) return;
    const deduplicationKey = getCommentNotificationKey(commentId);
    await deletePostNotifications(transaction, comment.postAuthorId, { deduplicationKey });
  }

  /** Runs on account deletion, because the cascade that erases the user would not change the counts. */
  async deleteUserReactions(transaction: Transaction, userId: string): Promise<void> {
    await deleteUserLikes(transaction, userId);
    await deleteUserComments(transaction, userId);
  }

  private toDto(row: CommentRow): CommentDto {
    return { ...row, author: toUserSummary(row.author, this.context.mediaUrls) };
  }
}

/** The user lock keeps a concurrent account deletion from missing the reaction. */
async function lockUserAndPost(transaction: Transaction, userId: string, postId: string) {
  await lockUsers(transaction, [userId]);
  const user = await findUser(transaction, userId);
  const post = await lockVisiblePost(transaction, userId, postId);
  if (!user || !post) throw new NotFoundError('post', postId);
  return { user, post };
}

function getCommentNotificationKey(commentId: string): string {
  return `postCommented:${commentId}`;
}

function createExcerpt(text: string): string {
  const codePoints = [...text];
  return codePoints.length > EXCERPT_LENGTH ? `${codePoints.slice(0, EXCERPT_LENGTH).join('')}…` : text;
}
