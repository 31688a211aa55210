import { MAX_PRICE } from './limits';

export type PriceResult = { ok: true; price: number | null } | { ok: false; message: string };

/** An optional currency symbol or code on either side of the digits: "£ 45", "45 kr", "US$4". */
const AMOUNT_PATTERN = /^([^\d.,]*)([\d.,]*\d)[.,]?(\D*)$/;
const CURRENCY_PATTERN =
  /^(?:[A-Z]{3}|[A-Za-z]{0,2}[$£¥\u20a0-\u20bf]|kr\.?|zł|Kč|Ft|Rs|R|円|元|원)?$/;
const IGNORED_SEPARATORS = /[\s'’]/g;
const FRACTION_PATTERN = /^(.*)([.,])(\d{1,2})$/;
const GROUPED_DIGITS = /^(?:\d*|[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3})$/;

const NOT_A_NUMBER: PriceResult = { ok: false, message: 'Enter a number, such as 19.95' };

/**
 * Parses a typed price into hundredths; blank text is no price. A separator followed by one or two
 * final digits is decimal, and one followed by three digits groups thousands.
 */
export function parsePrice(text: string): PriceResult {
  const compactText = text.normalize('NFKC').replace(IGNORED_SEPARATORS, '');
  if (compactText === '') {
    return { ok: true, price: null };
  }
  const [, prefix, amount, suffix] = AMOUNT_PATTERN.exec(compactText) ?? [];
  if (amount === undefined) {
    return NOT_A_NUMBER;
  }
  if (/[-−–]/.test(prefix)) {
    return { ok: false, message: "A price can't be negative" };
  }
  const [, whole, decimalSeparator, fraction] = FRACTION_PATTERN.exec(amount) ?? [, amount, '', ''];
  const hasValidCurrency = CURRENCY_PATTERN.test(prefix) && CURRENCY_PATTERN.test(suffix);
  const repeatsDecimalSeparator = decimalSeparator !== '' && whole.includes(decimalSeparator);
  if (!hasValidCurrency || repeatsDecimalSeparator) {
    return NOT_A_NUMBER;
  }
  if (!GROUPED_DIGITS.test(whole)) {
    return { ok: false, message: 'Use at most two decimal places, such as 19.95' };
  }
  const price = Number(whole.replace(/[.,]/g, '') + fraction.padEnd(2, '0'));
  return price > MAX_PRICE ? { ok: false, message: 'That price is too high' } : { ok: true, price };
}

/** Returns the text of a price field, which `parsePrice` parses back to `price`. */
export function formatPriceInput(price: number | null): string {
  if (price === null) {
    return '';
  }
  return price % 100 === 0 ? String(price / 100) : (price / 100).toFixed(2);
}
