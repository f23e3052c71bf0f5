import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { commentSchema, newCommentSchema } from './dto/comment.dto';
import type { ReactionsService } from './reactions.service';

const recordAction = { access: 'user', params: idParamsSchema } as const;

export function createReactionRoutes(reactions: ReactionsService): Route[] {
  return [
    defineRoute({
      ...recordAction,
      operationId: 'likePost',
      summary: 'Like a post',
      method: 'put',
      path: '/posts/{id}/like',
      rateLimit: { name: 'likes', requestCount: 1500, windowS: 3600 },
      handle: ({ userId, params }) => reactions.likePost(userId, params.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'unlikePost',
      summary: 'Withdraw a like',
      method: 'delete',
      path: '/posts/{id}/like',
      handle: ({ userId, params }) => reactions.unlikePost(userId, params.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'listComments',
      summary: "List a post's comments, newest first",
      method: 'get',
      path: '/posts/{id}/comments',
      query: instantPageQuerySchema,
      response: createPageSchema(commentSchema),
      handle: ({ userId, params, query }) => reactions.listComments(userId, params.id, query.cursor),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'createComment',
      summary: 'Comment on a post',
      method: 'post',
      path: '/posts/{id}/comments',
      rateLimit: { name: 'comments', requestCount: 300, windowS: 3600 },
      body: newCommentSchema,
      response: commentSchema,
      successStatuses: [201],
      handle: ({ userId, params, body }) => reactions.createComment(userId, params.id, body.text, body.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'deleteComment',
      summary: 'Delete an own comment, or one on an own post',
      method: 'delete',
      path: '/comments/{id}',
      handle: ({ userId, params }) => reactions.deleteComment(userId, params.id),
    }),
  ];
}
