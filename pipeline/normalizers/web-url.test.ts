import { parseWebUrl, splitWebUrls } from './web-url';

test.each([
  ['www.example.org', 'https://www.example.org'],
  ['http://example.org/', 'http://example.org/'],
  ['WWW.Example.org/Kontakt', 'https://www.example.org/Kontakt'],
  ['htpp://example.org', 'http://example.org'],
  ['https//example.org', 'https://example.org'],
  ['http://https//example.org', 'https://example.org'],
  ['http://www. example.org', 'http://www.example.org'],
  ['example.org.', 'https://example.org'],
  ['https://example.org/index.php?page_id=1', 'https://example.org/index.php?page_id=1'],
])('normalises %s', (text, expected) => {
  expect(parseWebUrl(text)).toBe(expected);
});

test.each([
  'ww.example.org',
  'www.example.vz',
  'https://info@example.org',
  'javascript:alert(1)',
  'ftp://example.org',
  'nemáme',
  'viz example.org',
])('rejects %s', (text) => {
  expect(parseWebUrl(text)).toBeNull();
});

test('splits addresses at a comma', () => {
  expect(splitWebUrls('www.example.org,www.example.com')).toEqual(['www.example.org', 'www.example.com']);
});

test('keeps a comma inside a path', () => {
  expect(splitWebUrls('example.org/sluzby,12.html')).toEqual(['example.org/sluzby,12.html']);
});
