import type { ActivitySummaryRow } from './activity.sql';
import type { ActivitySummary } from './dto/activity.dto';

export function toActivitySummary(row: ActivitySummaryRow): ActivitySummary {
  return { ...row, startedAt: new Date(row.startedAt) };
}
