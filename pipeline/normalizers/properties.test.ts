import fc from 'fast-check';
import * as v from 'valibot';

import { ProviderSchema } from '@/domain/provider';

import { createCountryContext } from '../country-context';
import { normalizeProviders } from './normalize-providers';
import { parsePhones } from './phone';
import { FIELDS } from './site-record';
import { DEFAULT_ROW } from '../fixtures/provider-table';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

const context = createCountryContext('CZ');
const FRAGMENTS = [
  ...' \n,;."„()/-+@:%#0\0\u00a0\u200b',
  '\ud800',
  '420',
  '200 000 001',
  'kl.',
  'http://',
  'www.',
  'example.org',
  'Po ',
  '7:00 - 15:30',
  '2027-01-08',
  '8. 1. ',
  'E+11',
  'služba',
  '__proto__',
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.constantFrom(...FRAGMENTS)).map((fragments) => fragments.join('')),
);

function createPhoneArbitrary(digitCount: number): fc.Arbitrary<{ digits: string; text: string }> {
  const spacedDigitArbitrary = fc
    .tuple(fc.constantFrom('', '', ' '), fc.nat(9))
    .map((parts) => parts.join(''));
  return fc
    .array(spacedDigitArbitrary, { minLength: digitCount - 1, maxLength: digitCount - 1 })
    .map((spacedDigits) => `2${spacedDigits.join('')}`)
    .map((text) => ({ text, digits: text.replaceAll(' ', '') }));
}

test.each(FIELDS)('any text in %s gives a valid provider or a reported problem', (field) => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const values = { ...DEFAULT_ROW, organisation: 'Spolek Lípa', [field]: text };

      const { providers, problems } = normalizeProviders([{ values, getLocation: String }], 'test', context);

      return v.is(ProviderSchema, providers[0]) || problems.length > 0;
    }),
  );
});

test('spacing never changes the digits of a phone number', () => {
  fc.assert(
    fc.property(createPhoneArbitrary(9), ({ text, digits }) => {
      expect(parsePhones(text, 'CZ')).toEqual([{ number: `+420${digits}`, extension: null }]);
    }),
  );
});

test.each([8, 10, 17, 19])('no spacing makes a phone number of %d digits', (digitCount) => {
  fc.assert(
    fc.property(createPhoneArbitrary(digitCount), ({ text }) => {
      expect(parsePhones(text, 'CZ')).toBeNull();
    }),
  );
});
