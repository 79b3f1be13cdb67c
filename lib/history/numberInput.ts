/** Both bounds are inclusive. */
type NumberRange = { min: number; max: number };

export const EDITED_COUNT_RANGE: NumberRange = { min: 0, max: 20_000 };
export const DAILY_GOAL_RANGE: NumberRange = { min: 10, max: 5_000 };

export type NumberRefusalCause = 'empty' | 'notWholeNumber' | 'outOfRange';

type ParsedNumber =
  { status: 'accepted'; value: number } | { status: 'refused'; cause: NumberRefusalCause };

/** A separator must precede exactly three digits, so that `1,5` is not read as 15. */
const WHOLE_NUMBER_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}([, '’、]\d{3})+)$/;

function parseWholeNumber(text: string, range: NumberRange): ParsedNumber {
  // NFKC maps full-width digits and commas, and no-break spaces, to ASCII.
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return { status: 'refused', cause: 'empty' };
  if (!WHOLE_NUMBER_PATTERN.test(normalizedText)) {
    return { status: 'refused', cause: 'notWholeNumber' };
  }
  const value = Number(normalizedText.replace(/\D/g, ''));
  if (normalizedText.startsWith('-') || value < range.min || value > range.max) {
    return { status: 'refused', cause: 'outOfRange' };
  }
  return { status: 'accepted', value };
}

export function parseEditedCount(text: string): ParsedNumber {
  return parseWholeNumber(text, EDITED_COUNT_RANGE);
}

export function parseDailyGoal(text: string): ParsedNumber {
  return parseWholeNumber(text, DAILY_GOAL_RANGE);
}

export function assertIntegerInRange(name: string, value: number, range: NumberRange): void {
  if (!Number.isInteger(value) || value < range.min || value > range.max) {
    throw new RangeError(`${name} must be an integer in [${range.min}, ${range.max}]: ${value}`);
  }
}
