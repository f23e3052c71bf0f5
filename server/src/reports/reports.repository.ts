import type { ReportTargetType } from '@outdo/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { isRecordVisibleTo, isUserVisibleTo } from '../common/visibility.sql';
import { isPostVisibleTo } from '../posts/post.sql';
import type { Report, ReportResolution } from './entities/report.entity';

type ReportTarget = Pick<Report, 'targetOwnerId' | 'targetText'>;
type OpenReportRow = Report & { reporterName: string; targetOwnerName: string; mediaIds: string[] };

const TARGET_QUERIES: Record<ReportTargetType, (viewerId: string, id: string) => Sql> = {
  post: (viewerId, id) => sql`
    SELECT p.author_id, p.text FROM posts p JOIN users author ON author.id = p.author_id
    WHERE p.id = ${id} AND ${isPostVisibleTo(viewerId)}`,
  comment: (viewerId, id) => sql`
    SELECT c.author_id, c.text FROM comments c JOIN users commenter ON commenter.id = c.author_id
    JOIN posts p ON p.id = c.post_id JOIN users author ON author.id = p.author_id
    WHERE c.id = ${id} AND ${isUserVisibleTo(viewerId, 'commenter')} AND ${isPostVisibleTo(viewerId)}`,
  activity: (viewerId, id) => sql`
    SELECT a.user_id, a.title FROM activities a JOIN users u ON u.id = a.user_id
    WHERE a.id = ${id} AND ${isRecordVisibleTo(viewerId, 'u', 'a.visibility')}`,
  // An athlete can still report someone whom they have blocked.
  athlete: (viewerId, id) => sql`
    SELECT u.id, u.display_name FROM users u WHERE u.id = ${id} AND (${isUserVisibleTo(viewerId, 'u')}
      OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = u.id))`,
};

export function findVisibleTarget(
  executor: Executor,
  viewerId: string,
  { targetType, targetId }: Pick<Report, 'targetType' | 'targetId'>,
): Promise<ReportTarget | undefined> {
  return executor.queryFirst(
    sql`SELECT * FROM (${TARGET_QUERIES[targetType](viewerId, targetId)}) AS target (target_owner_id, target_text)`,
  );
}

/** Does nothing if the reporter has an open report of the same target. */
export async function insertReport(
  executor: Executor,
  report: Omit<Report, 'id' | 'resolution' | 'resolvedAt'>,
): Promise<void> {
  await executor.execute(sql`
    INSERT INTO reports (reporter_id, target_type, target_id, target_owner_id, target_text, reason, note, created_at)
    VALUES (${report.reporterId}, ${report.targetType}, ${report.targetId}, ${report.targetOwnerId},
      ${report.targetText}, ${report.reason}, ${report.note}, ${report.createdAt})
    ON CONFLICT DO NOTHING`);
}

export function listOpenReports(executor: Executor): Promise<OpenReportRow[]> {
  return executor.queryRows(sql`
    SELECT r.*, reporter.display_name AS reporter_name, target_owner.display_name AS target_owner_name,
      ARRAY(SELECT media_id FROM post_media WHERE r.target_type = 'post' AND post_id = r.target_id
        UNION ALL SELECT target_owner.avatar_media_id
        WHERE r.target_type = 'athlete' AND target_owner.avatar_media_id IS NOT NULL) AS media_ids
    FROM reports r JOIN users reporter ON reporter.id = r.reporter_id
    JOIN users target_owner ON target_owner.id = r.target_owner_id
    WHERE r.resolution IS NULL ORDER BY r.created_at, r.id`);
}

export function findOpenReport(executor: Executor, reportId: string): Promise<Report | undefined> {
  return executor.queryFirst(sql`SELECT * FROM reports WHERE id = ${reportId} AND resolution IS NULL`);
}

/** Returns the number of reports that were open. */
export function resolveTargetReports(
  executor: Executor,
  report: Report,
  resolution: ReportResolution,
  resolvedAt: Date,
): Promise<number> {
  return executor.execute(sql`
    UPDATE reports SET resolution = ${resolution}, resolved_at = ${resolvedAt}
    WHERE target_type = ${report.targetType} AND target_id = ${report.targetId} AND resolution IS NULL`);
}
