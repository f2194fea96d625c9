import { readDistricts } from './districts';
import { createTemporaryFile, removeTemporaryDirectories } from './fixtures/files';

const HEADER = 'id,country_code,name,region_name,neighbour_ids,mpsv_ids\n';

afterAll(removeTemporaryDirectories);

test.each([
  ['CZ', 77],
  ['SK', 79],
])('%s has %d districts', (countryCode, expected) => {
  expect(readDistricts().filter((district) => district.countryCode === countryCode)).toHaveLength(expected);
});

test.each([
  ['CZ0002 does not list CZ0001', 'CZ0001,CZ,Lípa,Kraj,CZ0002,\nCZ0002,CZ,Dub,Kraj,,\n'],
  ['duplicate district id CZ0001', 'CZ0001,CZ,Lípa,Kraj,,\nCZ0001,CZ,Dub,Kraj,,\n'],
  ['"CZ0001" is not a LAU code of "SK"', 'CZ0001,SK,Lípa,Kraj,,\n'],
])('refuses a table with the message: %s', (message, rows) => {
  expect(() => readDistricts(createTemporaryFile('districts.csv', HEADER + rows))).toThrow(message);
});
