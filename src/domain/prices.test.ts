import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/builders';
import { MAX_PRICE } from './limits';
import { formatPriceInput, parsePrice } from './prices';

const priceArbitrary = fc.integer({ min: 0, max: MAX_PRICE });

it.each([
  ['19,95', 1995],
  ['19.95', 1995],
  ['19.9', 1990],
  ['.5', 50],
  ['45.', 4500],
  ['1.299,00', 129900],
  ['1,299.00', 129900],
  ['1,299', 129900],
  ["1'299.50", 129950],
  ['1 299,50 €', 129950],
  ['1,29,900', 12990000],
  ['£ 45', 4500],
  ['45 EUR', 4500],
  ['４５', 4500],
  ['  ', null],
])('parses %j as %j', (text, price) => {
  expect(parsePrice(text)).toEqual({ ok: true, price });
});

it.each([
  ['-50', "A price can't be negative"],
  ['£-50', "A price can't be negative"],
  ['abc', 'Enter a number, such as 19.95'],
  ['2k', 'Enter a number, such as 19.95'],
  ['10-20', 'Enter a number, such as 19.95'],
  ['1.2.3', 'Enter a number, such as 19.95'],
  ['0.999', 'Use at most two decimal places, such as 19.95'],
  ['19.9999', 'Use at most two decimal places, such as 19.95'],
  ['9999999999999', 'That price is too high'],
])('rejects %j with the message %j', (text, message) => {
  expect(parsePrice(text)).toEqual({ ok: false, message });
});

it('parses its own field text back to the same price', async () => {
  await fc.assert(
    fc.property(priceArbitrary, (price) => {
      expect(parsePrice(formatPriceInput(price))).toEqual({ ok: true, price });
    }),
    PROPERTY_OPTIONS,
  );
});

it('parses the currency format of each locale', async () => {
  const localeArbitrary = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
  await fc.assert(
    fc.property(priceArbitrary, localeArbitrary, (price, locale) => {
      const text = (price / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      expect(parsePrice(text)).toEqual({ ok: true, price });
    }),
    PROPERTY_OPTIONS,
  );
});
