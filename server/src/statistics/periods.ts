const PERIOD_COUNT = 12;

/** Returns the start dates of the last 12 weeks and months, oldest first. Every date is YYYY-MM-DD. */
export function listPeriodStartDates(localDate: string): { weeks: string[]; months: string[] } {
  // Calendar arithmetic in UTC is free of daylight saving.
  const today = new Date(localDate);
  const [year, month] = [today.getUTCFullYear(), today.getUTCMonth()];
  const mondayOfMonth = today.getUTCDate() - ((today.getUTCDay() + 6) % 7);
  const offsets = Array.from({ length: PERIOD_COUNT }, (_, index) => index + 1 - PERIOD_COUNT);
  return {
    weeks: offsets.map((offset) => formatIsoDate(Date.UTC(year, month, mondayOfMonth + 7 * offset))),
    months: offsets.map((offset) => formatIsoDate(Date.UTC(year, month + offset))),
  };
}

function formatIsoDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}
