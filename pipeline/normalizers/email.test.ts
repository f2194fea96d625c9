import { parseEmail, splitEmails } from './email';

test.each(['Info@Example.org', 'mailto:info@example.org', 'info@example.org.'])('normalises %s', (text) => {
  expect(parseEmail(text)).toBe('info@example.org');
});

test.each(['info@example', 'info@example.vz', 'example.org', 'jana novak@example.org'])(
  'rejects %s',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test('splits whole addresses at a space', () => {
  expect(splitEmails('a@example.org b@example.org')).toEqual(['a@example.org', 'b@example.org']);
});

test('keeps an address with a stray space in one piece', () => {
  expect(splitEmails('jana novak@example.org')).toEqual(['jana novak@example.org']);
});
