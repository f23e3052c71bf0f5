import { REPORT_TARGET_TYPES, type ReportTargetType } from '@outdo/domain';
import { describe, expect, it } from 'vitest';
import { uploadActivity } from '../../test/activities';
import { runCommand } from '../../test/commands';
import { createComment, createPost, getPost, getPostStatus } from '../../test/posts';
import { useTestServer } from '../../test/test-server';
import { blockUser, createUser, type TestUser } from '../../test/users';

const server = useTestServer();

async function createTargets() {
  const owner = await createUser(server, { displayName: 'Offending text' });
  const post = await createPost(server, owner, { text: 'Offending text' });
  return {
    athlete: owner,
    post,
    comment: await createComment(server, owner, post, 'Offending text'),
    activity: await uploadActivity(server, owner, { title: 'Offending text' }),
  };
}

async function sendReport(
  reporter: TestUser,
  targetType: ReportTargetType,
  target: { id: string },
): Promise<number> {
  const body = { targetType, targetId: target.id, reason: 'spam' };
  return (await server.sendRequest(reporter, 'post', '/reports', body)).status;
}

async function listOpenReports(target: { id: string }) {
  const reports = await server.app.modules.reports.service.listOpenReports();
  return reports.filter((report) => report.target.id === target.id);
}

/** Reports the target as a new athlete, and returns the report's id. */
async function createReport(targetType: ReportTargetType, target: { id: string }): Promise<string> {
  await sendReport(await createUser(server), targetType, target);
  return String((await listOpenReports(target))[0]?.id);
}

const removeTarget = (reportId: string) =>
  server.app.modules.reports.service.resolveReport(reportId, 'removed');

describe('reporting', () => {
  it.each(REPORT_TARGET_TYPES)('lists a reported %s with its owner and text', async (type) => {
    const targets = await createTargets();

    await createReport(type, targets[type]);

    expect(await listOpenReports(targets[type])).toMatchObject([
      { reason: 'spam', target: { type, owner: { id: targets.athlete.id }, text: 'Offending text' } },
    ]);
  });

  it.each(REPORT_TARGET_TYPES)('answers 404 for a hidden %s', async (type) => {
    const [targets, reporter] = [await createTargets(), await createUser(server)];
    await blockUser(server, targets.athlete, reporter);

    expect(await sendReport(reporter, type, targets[type])).toBe(404);
  });

  it('accepts a report of an athlete whom the reporter blocked', async () => {
    const [reporter, blocked] = [await createUser(server), await createUser(server)];
    await blockUser(server, reporter, blocked);

    expect(await sendReport(reporter, 'athlete', blocked)).toBe(204);
  });

  it('stores a repeated report once', async () => {
    const [{ post }, reporter] = [await createTargets(), await createUser(server)];

    await sendReport(reporter, 'post', post);
    await sendReport(reporter, 'post', post);

    expect(await listOpenReports(post)).toHaveLength(1);
  });

  it('answers a report of an own post with 400', async () => {
    const { athlete, post } = await createTargets();

    expect(await sendReport(athlete, 'post', post)).toBe(400);
  });
});

describe('resolving a report as removed', () => {
  it('deletes a post', async () => {
    const { athlete, post } = await createTargets();

    await removeTarget(await createReport('post', post));

    expect(await getPostStatus(server, athlete, post)).toBe(404);
  });

  it('deletes a comment', async () => {
    const { athlete, post, comment } = await createTargets();

    await removeTarget(await createReport('comment', comment));

    expect(await getPost(server, athlete, post)).toMatchObject({ commentCount: 0 });
  });

  it('deletes an activity', async () => {
    const { athlete, activity } = await createTargets();

    await removeTarget(await createReport('activity', activity));

    expect((await server.sendRequest(athlete, 'get', `/activities/${activity.id}`)).status).toBe(404);
  });

  it("resets an athlete's name", async () => {
    const { athlete } = await createTargets();

    await removeTarget(await createReport('athlete', athlete));

    expect(await server.fetchBody(athlete, 'get', '/me')).toMatchObject({ displayName: 'Athlete' });
  });

  it('succeeds for a target that its owner has deleted', async () => {
    const { athlete, activity } = await createTargets();
    const reportId = await createReport('activity', activity);
    await server.fetchBody(athlete, 'delete', `/activities/${activity.id}`);

    expect(await removeTarget(reportId)).toBe(1);
  });
});

describe('the operator commands', () => {
  it('prints the open reports as JSON', async () => {
    const id = await createReport('athlete', await createUser(server));

    expect(JSON.parse(await runCommand(server, 'list-reports'))).toContainEqual(
      expect.objectContaining({ id }),
    );
  });

  it('dismisses every report of the target, and keeps the target', async () => {
    const { athlete, post } = await createTargets();
    await createReport('post', post);

    await runCommand(server, 'resolve-report', [
      '--id',
      await createReport('post', post),
      '--resolution',
      'dismissed',
    ]);

    expect(await listOpenReports(post)).toEqual([]);
    expect(await getPostStatus(server, athlete, post)).toBe(200);
  });
});
