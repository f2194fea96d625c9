import fc from 'fast-check';

import { serializeUserData } from '@test/fake-storage';
import { textMutatorArbitrary, userDataArbitrary } from '@test/fixtures/user-data-arbitraries';
import { PROPERTY_PARAMETERS } from '@test/property-parameters';

import { parseRecords } from './parse-records';

fc.configureGlobal({ ...PROPERTY_PARAMETERS, numRuns: 300 });

const invalidTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.json().map((json) => `{"version":1,"data":${json}}`),
);

test('stored records parse to the same data', () => {
  fc.assert(
    fc.property(userDataArbitrary, (userData) => {
      const result = parseRecords([...serializeUserData(userData)]);

      expect(result).toEqual({ status: 'parsed', userData, invalidEntries: [] });
    }),
  );
});

test('arbitrary text in one record affects no other record', () => {
  fc.assert(
    fc.property(userDataArbitrary, invalidTextArbitrary, (userData, text) => {
      const invalidEntry = ['opora/saved/cz-invalid', text] as const;

      const result = parseRecords([invalidEntry, ...serializeUserData(userData)]);

      expect(result).toEqual({ status: 'parsed', userData, invalidEntries: [invalidEntry] });
    }),
  );
});

test('a mutated item is either loaded or returned as invalid', () => {
  fc.assert(
    fc.property(userDataArbitrary, textMutatorArbitrary, (userData, mutateText) => {
      const entries = [...serializeUserData(userData)]
        .filter(([key]) => key.startsWith('opora/saved/'))
        .map(([key, text]) => [key, mutateText(text)] as const);

      const result = parseRecords(entries);

      fc.pre(result.status === 'parsed');
      expect(result.userData.savedItems.size + result.invalidEntries.length).toBe(entries.length);
    }),
  );
});
