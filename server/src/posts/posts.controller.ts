import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { newPostSchema, postSchema } from './dto/post.dto';
import type { PostsService } from './posts.service';

const postList = {
  method: 'get',
  access: 'user',
  query: instantPageQuerySchema,
  response: createPageSchema(postSchema),
} as const;
const singlePost = { path: '/posts/{id}', access: 'user', params: idParamsSchema } as const;

export function createPostRoutes(posts: PostsService): Route[] {
  return [
    defineRoute({
      ...postList,
      operationId: 'listFeed',
      summary: 'List the posts of followed athletes and the own, newest first',
      path: '/feed',
      handle: ({ userId, query }) => posts.listFeed(userId, query.cursor),
    }),
    defineRoute({
      ...postList,
      operationId: 'listUserPosts',
      summary: "List an athlete's posts, newest first",
      path: '/users/{id}/posts',
      params: idParamsSchema,
      handle: ({ userId, params, query }) => posts.listUserPosts(userId, params.id, query.cursor),
    }),
    defineRoute({
      operationId: 'createPost',
      summary: 'Publish a post; a repeat with the same id answers 200',
      method: 'post',
      path: '/posts',
      access: 'user',
      rateLimit: { name: 'posts', requestCount: 120, windowS: 3600 },
      body: newPostSchema,
      response: postSchema,
      successStatuses: [201, 200],
      handle: async ({ userId, body, response }) => {
        const { post, isNew } = await posts.createPost(userId, body);
        if (!isNew) response.status(200);
        return post;
      },
    }),
    defineRoute({
      ...singlePost,
      operationId: 'getPost',
      summary: 'Get a post',
      method: 'get',
      response: postSchema,
      handle: ({ userId, params }) => posts.getPost(userId, params.id),
    }),
    defineRoute({
      ...singlePost,
      operationId: 'deletePost',
      summary: 'Delete an own post with its media, likes and comments',
      method: 'delete',
      handle: ({ userId, params }) => posts.deletePost(userId, params.id),
    }),
  ];
}
