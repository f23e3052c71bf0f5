const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(durationS: number): string {
  const roundedS = Math.round(durationS);
  const hours = Math.floor(roundedS / 3600);
  const minutes = Math.floor((roundedS % 3600) / 60);
  const seconds = padTwoDigits(roundedS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the pace without its unit, or a dash placeholder when there is none. */
export function formatPace(paceSPerKm: number | null): string {
  return paceSPerKm !== null && paceSPerKm > 0 && Number.isFinite(paceSPerKm)
    ? formatDuration(paceSPerKm)
    : '–:––';
}

/** Returns kilometres without the unit. */
export function formatKilometres(distanceM: number, fractionDigitCount = 1): string {
  return (distanceM / 1000).toFixed(fractionDigitCount);
}

/** Returns a distance for use in a sentence: "850 m", "1.3 km", "100 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${Number(formatKilometres(roundedM))} km`;
}

/** Returns kilometres per hour without the unit. */
export function formatSpeed(speedMps: number): string {
  return (speedMps * 3.6).toFixed(1);
}

/** Returns the rounded value with its digits grouped: "12,401". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatOrdinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return `${rank}${suffix}`;
}

export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
