import sql from 'sql-template-tag';
import type { Context } from '../src/common/context';
import type { JobData } from '../src/common/job-queue';

/** Runs the jobs that are due by the injected clock, which pg-boss itself does not follow. */
export async function runDueJobs({ database, clock, jobs }: Context): Promise<void> {
  for (;;) {
    const job = await database.queryFirst<{ data: JobData }>(sql`
      DELETE FROM pgboss.job WHERE id = (
        SELECT id FROM pgboss.job WHERE state < 'active' AND start_after <= ${clock.getCurrentDate()}
        ORDER BY start_after, created_on LIMIT 1 FOR UPDATE SKIP LOCKED)
      RETURNING data`);
    if (!job) return;
    await jobs.runJob(job.data);
  }
}
