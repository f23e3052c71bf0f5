export type TypedDistance =
  | { status: 'valid'; distanceM: number }
  /** The separator is either a decimal or a thousands separator. The smaller reading comes first. */
  | { status: 'ambiguous'; candidatesM: [number, number] }
  | { status: 'invalid' };

const DISTANCE_PATTERN = /^(\d*)(?:[.,](\d*))?(km|k|m)?$/;

/** Parses kilometres with a decimal point or comma, or metres when the unit is "m". */
export function parseTypedDistance(text: string): TypedDistance {
  const [, integerDigits = '', fractionDigits = '', unit] =
    DISTANCE_PATTERN.exec(text.toLowerCase().replace(/\s/g, '')) ?? [];
  if (!integerDigits && !fractionDigits) return { status: 'invalid' };

  const unitM = unit === 'm' ? 1 : 1000;
  const decimalReadingM = Math.round(Number(`0${integerDigits}.${fractionDigits}0`) * unitM);
  const thousandsReadingM = Number(integerDigits + fractionDigits) * unitM;
  const hasThousandsForm = /^[1-9]\d{0,2}$/.test(integerDigits) && fractionDigits.length === 3;
  if (!hasThousandsForm) return { status: 'valid', distanceM: decimalReadingM };
  return unit === 'm'
    ? { status: 'valid', distanceM: thousandsReadingM }
    : { status: 'ambiguous', candidatesM: [decimalReadingM, thousandsReadingM] };
}

/** Returns kilometres that `parseTypedDistance` reads back as `distanceM`. */
export function formatTypedDistance(distanceM: number): string {
  const text = String(distanceM / 1000);
  // Exactly three decimals, as in "5.125", would be ambiguous.
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}
