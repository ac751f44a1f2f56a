const PLAIN_INTEGER = /^\d{1,15}$/;
const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ ,.]\d{3})+$/;

/** Accepts a decimal point, a decimal comma and an exponent. */
function parseDecimal(text: string): number | undefined {
  return DECIMAL.test(text) ? Number(text.replace(",", ".")) : undefined;
}

/** Parses a non-negative integer in the notations that spreadsheets write. */
export function parseInteger(text: string): number | undefined {
  if (PLAIN_INTEGER.test(text)) return Number(text);

  const asciiText = text.normalize("NFKC");
  if (GROUPED_INTEGER.test(asciiText)) return Number(asciiText.replace(/\D/g, ""));

  const value = parseDecimal(asciiText);
  if (value === undefined || !Number.isSafeInteger(value)) return undefined;
  // A spreadsheet rounds 6461784 to 6.46E+06, which would be read as another id.
  const mantissaDigitCount = asciiText.replace(/e.*|\D/gi, "").length;
  return mantissaDigitCount >= String(value).length ? value : undefined;
}

/** Converts a rating out of `maxRating` to an integer from 1 to 10. Never rounds. */
export function parseRating(text: string, maxRating: 5 | 10): number | undefined {
  const value = parseDecimal(text.normalize("NFKC"));
  if (value === undefined) return undefined;
  const rating = (value * 10) / maxRating;
  return Number.isInteger(rating) && rating >= 1 && rating <= 10 ? rating : undefined;
}

export function parseYear(text: string): number | undefined {
  const year = parseInteger(text);
  return year !== undefined && isPlausibleYear(year) ? year : undefined;
}

export function isPlausibleYear(year: number): boolean {
  return year >= 1870 && year <= 2200;
}
