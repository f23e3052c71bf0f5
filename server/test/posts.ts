import type { Page } from '../src/common/pagination';
import type { CommentDto } from '../src/posts/dto/comment.dto';
import type { NewPost, PostDto } from '../src/posts/dto/post.dto';
import type { Json, TestServer } from './test-server';

type Entity = { id: string };

export function createPost(
  server: TestServer,
  author: Entity,
  fields: Partial<NewPost> = {},
): Promise<Json<PostDto>> {
  return server.fetchBody<PostDto>(author, 'post', '/posts', {
    text: 'Good session',
    visibility: 'public',
    ...fields,
  });
}

export function getPost(server: TestServer, viewer: Entity, post: Entity): Promise<Json<PostDto>> {
  return server.fetchBody<PostDto>(viewer, 'get', `/posts/${post.id}`);
}

export async function getPostStatus(server: TestServer, viewer: Entity, post: Entity): Promise<number> {
  return (await server.sendRequest(viewer, 'get', `/posts/${post.id}`)).status;
}

export async function likePost(server: TestServer, user: Entity, post: Entity): Promise<void> {
  await server.fetchBody(user, 'put', `/posts/${post.id}/like`);
}

export function createComment(
  server: TestServer,
  author: Entity,
  post: Entity,
  text = 'Nice one',
): Promise<Json<CommentDto>> {
  return server.fetchBody<CommentDto>(author, 'post', `/posts/${post.id}/comments`, { text });
}

/** Returns the ids on every page of a list, page by page. */
export async function listIdsByPage(server: TestServer, viewer: Entity, path: string): Promise<string[][]> {
  const pages: string[][] = [];
  let cursor: string | null = null;
  do {
    const query: string = cursor ? `?cursor=${cursor}` : '';
    const page = await server.fetchBody<Page<Entity>>(viewer, 'get', path + query);
    pages.push(page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

export async function listFeedIds(server: TestServer, viewer: Entity): Promise<string[]> {
  return (await listIdsByPage(server, viewer, '/feed')).flat();
}
