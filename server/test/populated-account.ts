import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../src/common/clock';
import { uploadActivity } from './activities';
import { createMatch, playMatch } from './matches';
import { uploadMedia } from './media';
import type { TestServer } from './test-server';
import { createUser, followUser, type TestUser } from './users';

/** Appears in every text that only the account and its friend may read. */
export const PRIVATE_TEXT = 'private-text';

export type PopulatedAccount = Awaited<ReturnType<typeof populateAccount>>;

/** Creates a followers-only athlete with a record of every kind, many of them shared with one friend. */
export async function populateAccount(server: TestServer) {
  const user = await createUser(server, {
    displayName: `Owner ${randomUUID()}`,
    defaultVisibility: 'followers',
  });
  const friend = await createUser(server);
  const createRecord = async (owner: TestUser, path: string, body: object) =>
    (await server.fetchBody<{ id: string }>(owner, 'post', path, body)).id;
  await followUser(server, user, friend);
  await followUser(server, friend, user);

  const today = server.getDate().toISOString().slice(0, 10);
  const challenge = await server.fetchBody<{ id: string; inviteCode: string }>(user, 'post', '/challenges', {
    title: PRIVATE_TEXT,
    sport: 'run',
    type: 'distanceTotal',
    startDate: today,
    endDate: today,
    access: 'invite',
  });
  await server.fetchBody(friend, 'post', `/challenges/${challenge.id}/join`, {
    inviteCode: challenge.inviteCode,
  });

  const activity = await uploadActivity(server, user, {
    title: PRIVATE_TEXT,
    notes: PRIVATE_TEXT,
    visibility: 'followers',
    distanceM: 1500,
  });
  const segment = await createRecord(user, '/segments', {
    activityId: activity.id,
    name: 'River bank',
    startDistanceM: 450,
    endDistanceM: 1050,
  });
  const match = await playMatch(server, user, friend);
  const scheduledMatch = await createMatch(server, [[user], [friend]], { note: PRIVATE_TEXT });

  const media = await uploadMedia(server, user);
  const post = await createRecord(user, '/posts', {
    text: PRIVATE_TEXT,
    visibility: 'followers',
    mediaIds: [media.id],
    activityId: activity.id,
  });
  const comment = await createRecord(friend, `/posts/${post}/comments`, { text: PRIVATE_TEXT });
  const friendPost = await createRecord(friend, '/posts', { text: 'Good game', visibility: 'public' });
  await createRecord(user, `/posts/${friendPost}/comments`, { text: 'Rematch?' });
  await server.fetchBody(user, 'put', `/posts/${friendPost}/like`);
  await server.fetchBody(user, 'post', '/reports', {
    targetType: 'post',
    targetId: friendPost,
    reason: 'spam',
  });
  await server.fetchBody(friend, 'post', '/reports', {
    targetType: 'athlete',
    targetId: user.id,
    reason: 'spam',
  });

  const conversation = await createRecord(user, '/conversations', { userId: friend.id });
  await createRecord(user, `/conversations/${conversation}/messages`, {
    id: randomUUID(),
    text: PRIVATE_TEXT,
  });
  await server.fetchBody(friend, 'put', `/opponents/${user.id}/skip`);

  const venue = await server.app.modules.venues.service.createVenue(
    { name: 'Park Courts', address: '1 Park Road', lat: 38.72, lon: -9.14, sports: ['tennis'] },
    user.email,
  );
  const startsAt = addMilliseconds(server.getDate(), DAY_MS);
  const slot = await createRecord(user, `/venues/${venue}/slots`, {
    courtName: 'Court 1',
    startsAt,
    endsAt: addMilliseconds(startsAt, HOUR_MS),
    capacity: 2,
  });
  const booking = await createRecord(user, `/slots/${slot}/bookings`, {});

  await server.runDueJobs();
  const recordIds = {
    user: user.id,
    member: friend.id,
    opponent: friend.id,
    activity: activity.id,
    activities: activity.id,
    challenge: challenge.id,
    segment,
    match: match.id,
    matches: scheduledMatch.id,
    media: media.id,
    post,
    comment,
    conversation,
    venue,
    slot,
    booking,
  };
  return { user, friend, recordIds };
}
