export const MIN_ACTIVITY_HOURS = 0.25;
export const MAX_ACTIVITY_HOURS = 100;

/** At most two decimals, so `1,000` is rejected instead of being read as 1. */
const HOURS_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2}|\d*\.\d{2}0+)\s*(?:h|hrs?|hours?)?$/i;

export const toHundredths = (hours: number) => Math.round(hours * 100);
export const fromHundredths = (hundredths: number) => hundredths / 100;

/** Sums integer hundredths, so 0.6 + 0.7 + 0.7 is exactly 2. */
export function sumHours(hourValues: readonly number[]): number {
  return fromHundredths(hourValues.reduce((total, hours) => total + toHundredths(hours), 0));
}

export function subtractHours(minuendHours: number, subtrahendHours: number): number {
  return fromHundredths(toHundredths(minuendHours) - toHundredths(subtrahendHours));
}

export function isActivityHoursInRange(hours: number): boolean {
  return hours >= MIN_ACTIVITY_HOURS && hours <= MAX_ACTIVITY_HOURS;
}

/** Parses typed hours with a decimal point or comma. Returns null for any other text. */
export function parseHours(text: string): null | number {
  const numberText = HOURS_PATTERN.exec(text.trim())?.[1];
  return numberText === undefined ? null : Number(numberText.replace(',', '.'));
}

/** "4.5", never "4.50" */
export function formatHoursNumber(hours: number): string {
  return String(fromHundredths(toHundredths(hours)));
}

/** The text of an hours field, which is empty without a value. */
export function formatOptionalHours(hours: null | number = null): string {
  return hours === null ? '' : formatHoursNumber(hours);
}

/** "4.5 h" */
export function formatHours(hours: number): string {
  return `${formatHoursNumber(hours)} h`;
}

/** "16 of 24 h" */
export function formatHoursFraction(earnedHours: number, requiredHours: number): string {
  return `${formatHoursNumber(earnedHours)} of ${formatHours(requiredHours)}`;
}
