import { expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

it('runs other jobs while a mail job waits', async () => {
  const { jobs, database } = server.app.context;
  const runTypes: string[] = [];
  const waitForTestEnd = new Promise<void>((resolve) => onTestFinished(() => resolve()));
  const mailJob = jobs.defineJob(
    'test-mail',
    () => {
      runTypes.push('mail');
      return waitForTestEnd;
    },
    'mail',
  );
  const otherJob = jobs.defineJob('test-other', () => Promise.resolve(runTypes.push('other')));
  // pg-boss compares a job's start with the database's clock.
  server.setDate(new Date());
  await jobs.startWorkers();
  await database.runTransaction((transaction) => mailJob.enqueue(transaction, {}));
  await expect.poll(() => runTypes, { timeout: 10_000 }).toContain('mail');

  await database.runTransaction((transaction) => otherJob.enqueue(transaction, {}));

  await expect.poll(() => runTypes, { timeout: 10_000 }).toEqual(['mail', 'other']);
});
