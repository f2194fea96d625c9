import { normalizeName, selectSiteName } from './name';

const ORGANISATION = 'Spolek Lípa, z. s.';
const ADDRESS_TEXT = 'Gaštanová 3, 080 01 Gaštanovce-Horné Záhrady';

test.each([
  ['  Domov   Lípa ', 'Domov Lípa'],
  ['"Lípa z.ú."', 'Lípa z.ú.'],
  ['Domov" Lípa " , o.p.s.', 'Domov „Lípa“, o.p.s.'],
  ['Domov Lípa"', 'Domov Lípa'],
  ['Lípa,s.r.o.,', 'Lípa, s.r.o.'],
  ['středisko Lípa', 'Středisko Lípa'],
  ['lipka o.p.s.', 'lipka o.p.s.'],
  ['DOMOV LÍPA', 'DOMOV LÍPA'],
  ['Domov L\u00c3\u00adpa', 'Domov Lípa'],
])('normalises the name %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test.each([
  'Pečovatelská služba',
  'ODLEHČOVACÍ SLUŽBY - terénní',
  'ADOS, Gaštanová, Gaštanovce',
  'ADOS, Buková',
])('replaces the generic name %s with the organisation', (name) => {
  expect(selectSiteName(name, ORGANISATION, ADDRESS_TEXT)).toBe('Spolek Lípa, z. s.');
});

test.each(['Denní stacionář Lípa', 'Domov pro seniory Gaštanová', 'Центр допомоги'])(
  'keeps the name %s',
  (name) => {
    expect(selectSiteName(name, ORGANISATION, ADDRESS_TEXT)).toBe(name);
  },
);

test('removes an abbreviated address from the end of a name', () => {
  expect(selectSiteName('ADOS Gaštan, Gaštanová ul., Gaštanovce-Hor.Záhr.', ORGANISATION, ADDRESS_TEXT)).toBe(
    'ADOS Gaštan',
  );
});

test('keeps a generic name when the organisation is unknown', () => {
  expect(selectSiteName('Pečovatelská služba', null, ADDRESS_TEXT)).toBe('Pečovatelská služba');
});
