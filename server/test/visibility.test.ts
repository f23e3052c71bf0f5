import { VISIBILITIES, type Visibility } from '@outdo/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Route } from '../src/common/route';
import { uploadActivity } from './activities';
import { uploadMedia } from './media';
import { createComment, createPost } from './posts';
import { useTestServer } from './test-server';
import { blockUser, createUser, followUser, type TestUser } from './users';

const server = useTestServer();

const ROLES = ['owner', 'follower', 'outsider', 'blocked'] as const;
type Role = (typeof ROLES)[number];

const EXPECTED_AUDIENCES: Record<Visibility, Role[]> = {
  public: ['owner', 'follower', 'outsider'],
  followers: ['owner', 'follower'],
  private: ['owner'],
};

/** An owner whose profile and records all have `visibility`. The blocked athlete was a follower. */
async function createFixture(visibility: Visibility) {
  const viewers: Record<Role, TestUser> = {
    owner: await createUser(server, { defaultVisibility: visibility }),
    follower: await createUser(server),
    outsider: await createUser(server),
    blocked: await createUser(server),
  };
  const { owner, follower, blocked } = viewers;
  await followUser(server, follower, owner);
  await followUser(server, blocked, owner);
  await blockUser(server, owner, blocked);

  const activity = await uploadActivity(server, owner, { visibility, distanceM: 10_500 });
  const photo = await uploadMedia(server, owner);
  const post = await createPost(server, owner, { visibility, mediaIds: [photo.id] });
  const publicActivityPost = await createPost(server, owner, {
    visibility: 'public',
    activityId: activity.id,
  });
  const comment = await createComment(server, owner, post);
  await server.runDueJobs();
  return { viewers, owner, activity, photo, post, publicActivityPost, comment };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** A request, and the text whose presence in a successful response reveals the record. */
interface Probe {
  path: string;
  method?: Route['method'];
  body?: object;
  revealingText?: string | RegExp;
}

const PROBES: Record<string, (fixture: Fixture) => Probe> = {
  'an activity': ({ activity }) => ({ path: `/activities/${activity.id}` }),
  "an activity's track": ({ activity }) => ({ path: `/activities/${activity.id}/track` }),
  'an activity in the list': ({ owner, activity }) => ({
    path: `/users/${owner.id}/activities`,
    revealingText: activity.id,
  }),
  'a post': ({ post }) => ({ path: `/posts/${post.id}` }),
  'a post in the list': ({ owner, post }) => ({ path: `/users/${owner.id}/posts`, revealingText: post.id }),
  'a public post of the activity': ({ publicActivityPost }) => ({ path: `/posts/${publicActivityPost.id}` }),
  'a public post of the activity in the list': ({ owner, publicActivityPost }) => ({
    path: `/users/${owner.id}/posts`,
    revealingText: publicActivityPost.id,
  }),
  "a post's comments": ({ post, comment }) => ({
    path: `/posts/${post.id}/comments`,
    revealingText: comment.id,
  }),
  'commenting on a post': ({ post }) => ({
    method: 'post',
    path: `/posts/${post.id}/comments`,
    body: { text: 'Nice' },
  }),
  'liking a post': ({ post }) => ({ method: 'put', path: `/posts/${post.id}/like` }),
  "a photo's signed URL": ({ owner, photo }) => ({
    path: `/users/${owner.id}/posts`,
    revealingText: `/media/${photo.id}`,
  }),
  "the activity's share of the statistics": ({ owner }) => ({
    path: `/users/${owner.id}/statistics`,
    revealingText: '"activityCount":1',
  }),
  'an unlocked badge': ({ owner }) => ({
    path: `/users/${owner.id}/badges`,
    revealingText: /"unlockedAt":"\d/,
  }),
};

async function isRevealed(
  viewer: TestUser,
  { method = 'get', path, body, revealingText = '' }: Probe,
): Promise<boolean> {
  const { status, text } = await server.sendRequest(viewer, method, path, body);
  if (status === 404) return false;
  if (status >= 300) throw new Error(`${method} ${path} answered ${status}, expected success or 404`);
  return new RegExp(revealingText).test(text);
}

describe.each(VISIBILITIES)('with %s visibility', (visibility) => {
  const expectedAudience = EXPECTED_AUDIENCES[visibility];
  let fixture: Fixture;

  beforeAll(async () => {
    fixture = await createFixture(visibility);
  });

  async function listAudience(probe: Probe): Promise<Role[]> {
    const results = await Promise.all(ROLES.map((role) => isRevealed(fixture.viewers[role], probe)));
    return ROLES.filter((_role, index) => results[index]);
  }

  it.each(Object.entries(PROBES))(
    `limits %s to: ${expectedAudience.join(', ')}`,
    async (_name, createProbe) => {
      expect(await listAudience(createProbe(fixture))).toEqual(expectedAudience);
    },
  );

  it('puts a post in the feeds of that audience, except an outsider', async () => {
    const audience = await listAudience({ path: '/feed', revealingText: fixture.post.id });

    expect(audience).toEqual(expectedAudience.filter((role) => role !== 'outsider'));
  });
});
