import type { ApiSchemas } from '../../src/services/api.types';
import { buildUserSummary } from './users';

export const POST_ID = 'post-1';

export function buildPost(overrides: Partial<ApiSchemas['Post']> = {}): ApiSchemas['Post'] {
  const author = overrides.author ?? buildUserSummary('Ana Reis');
  return {
    id: POST_ID,
    authorId: author.id,
    author,
    text: 'Cold start, quick finish.',
    visibility: 'public',
    media: [],
    attachmentType: null,
    activityId: null,
    activity: null,
    matchId: null,
    match: null,
    challengeId: null,
    challenge: null,
    likeCount: 2,
    commentCount: 0,
    isLiked: false,
    createdAt: '2027-01-12T08:00:00.000Z',
    ...overrides,
  };
}

export function buildComment(overrides: Partial<ApiSchemas['Comment']> = {}): ApiSchemas['Comment'] {
  const author = overrides.author ?? buildUserSummary('Rui Costa');
  return {
    id: 'comment-1',
    postId: POST_ID,
    authorId: author.id,
    author,
    text: 'Strong finish',
    createdAt: '2027-01-12T09:00:00.000Z',
    ...overrides,
  };
}
