const DURATION_PATTERN = /^(?:(\d{1,2}):([0-5]\d)|(\d{1,3})):([0-5]\d)$/;

/** Parses a typed "m:ss" or "h:mm:ss" into seconds. Returns null for any other text, and for zero. */
export function parseDuration(text: string): number | null {
  const parts = DURATION_PATTERN.exec(text.trim());
  if (!parts) return null;
  const [, hours, minutesOfHour, totalMinutes, seconds] = parts;
  const durationS = Number(hours ?? 0) * 3600 + Number(minutesOfHour ?? totalMinutes) * 60 + Number(seconds);
  return durationS > 0 ? durationS : null;
}
