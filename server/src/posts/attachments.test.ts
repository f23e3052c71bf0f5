import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { playMatch } from '../../test/matches';
import { createPost, getPost, getPostStatus } from '../../test/posts';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';
import type { ActivityDto } from '../activities/dto/activity.dto';

const server = useTestServer();

async function createAthletes() {
  return {
    author: await createUser(server),
    other: await createUser(server),
    viewer: await createUser(server),
  };
}

async function getErrorCode(author: TestUser, fields: object): Promise<string> {
  return (await server.sendRequest(author, 'post', '/posts', { visibility: 'public', ...fields })).body.code;
}

describe('an attached activity', () => {
  async function postActivity() {
    const athletes = await createAthletes();
    const activity = await uploadActivity(server, athletes.author);
    return {
      ...athletes,
      activity,
      post: await createPost(server, athletes.author, { activityId: activity.id }),
    };
  }

  it('reaches other athletes without its route ends', async () => {
    const { viewer, activity, post } = await postActivity();
    const trimmed = await server.fetchBody<ActivityDto>(viewer, 'get', `/activities/${activity.id}`);

    const polyline = (await getPost(server, viewer, post)).activity?.polyline;

    expect(polyline).toBe(trimmed.polyline);
    expect(polyline).not.toBe(activity.polyline);
  });

  it('hides the post once it becomes private', async () => {
    const { author, viewer, activity, post } = await postActivity();

    await server.fetchBody(author, 'patch', `/activities/${activity.id}`, { visibility: 'private' });

    expect(await getPostStatus(server, viewer, post)).toBe(404);
  });

  it('narrows the visibility that the author is shown', async () => {
    const { author, activity, post } = await postActivity();

    await server.fetchBody(author, 'patch', `/activities/${activity.id}`, { visibility: 'followers' });

    expect(await getPost(server, author, post)).toMatchObject({ visibility: 'followers' });
  });

  it('leaves the post to its author alone once it is deleted', async () => {
    const { author, viewer, activity, post } = await postActivity();

    await server.fetchBody(author, 'delete', `/activities/${activity.id}`);

    expect(await getPostStatus(server, viewer, post)).toBe(404);
    expect(await getPost(server, author, post)).toMatchObject({
      attachmentType: 'activity',
      activity: null,
      visibility: 'private',
    });
  });

  it("must be the author's", async () => {
    const { other, activity } = await postActivity();

    expect(await getErrorCode(other, { activityId: activity.id })).toBe('attachment_unavailable');
  });
});

describe('an attached match', () => {
  async function postMatch() {
    const athletes = await createAthletes();
    const match = await playMatch(server, athletes.author, athletes.other);
    return { ...athletes, match, post: await createPost(server, athletes.author, { matchId: match.id }) };
  }

  it('shows its score', async () => {
    const { viewer, match, post } = await postMatch();

    expect((await getPost(server, viewer, post)).match?.score).toEqual(match.score);
  });

  it("hides the post once the opponent's visibility excludes the viewer", async () => {
    const { other, viewer, post } = await postMatch();

    await server.fetchBody(other, 'patch', '/me', { defaultVisibility: 'followers' });

    expect(await getPostStatus(server, viewer, post)).toBe(404);
  });

  it('hides the post from an athlete whom the opponent blocked', async () => {
    const { other, viewer, post } = await postMatch();

    await blockUser(server, other, viewer);

    expect(await getPostStatus(server, viewer, post)).toBe(404);
  });

  it('must be confirmed', async () => {
    const { author, other } = await createAthletes();
    const match = await playMatch(server, author, other, { isConfirmed: false });

    expect(await getErrorCode(author, { matchId: match.id })).toBe('attachment_unavailable');
  });

  it('must have the author as a participant', async () => {
    const { viewer, match } = await postMatch();

    expect(await getErrorCode(viewer, { matchId: match.id })).toBe('attachment_unavailable');
  });
});

describe('an attached challenge', () => {
  async function postChallenge(access: 'public' | 'invite') {
    const athletes = await createAthletes();
    const challenge = await server.fetchBody<{ id: string }>(athletes.author, 'post', '/challenges', {
      title: 'January 100K',
      sport: 'run',
      type: 'distanceTotal',
      startDate: '2027-01-15',
      endDate: '2027-01-31',
      access,
      inviteeIds: [athletes.other.id],
    });
    return {
      ...athletes,
      challenge,
      post: await createPost(server, athletes.author, { challengeId: challenge.id }),
    };
  }

  it("shows the author's rank", async () => {
    const { author, viewer, post } = await postChallenge('public');

    await uploadActivity(server, author);

    expect((await getPost(server, viewer, post)).challenge).toMatchObject({
      title: 'January 100K',
      authorEntry: { rank: 1 },
    });
  });

  it('limits the post to its members when it is invite-only', async () => {
    const { other: invitee, viewer, post } = await postChallenge('invite');

    expect(await getPostStatus(server, invitee, post)).toBe(200);
    expect(await getPostStatus(server, viewer, post)).toBe(404);
  });

  it('must be visible to the author', async () => {
    const { viewer, challenge } = await postChallenge('invite');

    expect(await getErrorCode(viewer, { challengeId: challenge.id })).toBe('attachment_unavailable');
  });
});
