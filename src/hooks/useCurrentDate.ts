import { useEffect, useState } from 'react';

/** Returns the current time, and renders again every `intervalMs`. */
export function useCurrentDate(intervalMs: number): Date {
  const [date, setDate] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setDate(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return date;
}
