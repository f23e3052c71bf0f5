import type { ApiSchemas } from './api.types';
import type { HttpClient } from './httpClient';

export function createPostsService(http: HttpClient) {
  return {
    listFeed: (cursor?: string) => http.get('/feed', { query: { cursor } }),
    listUserPosts: (id: string, cursor?: string) =>
      http.get('/users/{id}/posts', { path: { id }, query: { cursor } }),
    getPost: (id: string) => http.get('/posts/{id}', { path: { id } }),
    createPost: (body: ApiSchemas['NewPost']) => http.post('/posts', { body }),
    deletePost: (id: string) => http.delete('/posts/{id}', { path: { id } }),
    likePost: (id: string) => http.put('/posts/{id}/like', { path: { id } }),
    unlikePost: (id: string) => http.delete('/posts/{id}/like', { path: { id } }),
    listComments: (id: string, cursor?: string) =>
      http.get('/posts/{id}/comments', { path: { id }, query: { cursor } }),
    createComment: (id: string, body: { id: string; text: string }) =>
      http.post('/posts/{id}/comments', { path: { id }, body }),
    deleteComment: (id: string) => http.delete('/comments/{id}', { path: { id } }),
  };
}
