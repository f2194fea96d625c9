import { normalizeHours } from './hours';

test.each([
  ['joins consecutive days', 'Po 7:00 - 15:30\nÚt 7:00 - 15:30\nSt 07:00-15:30', 'Po–St 7:00–15:30'],
  ['joins Slovak days', 'Št 8:00 - 12:00\nPi 8:00 - 12:00', 'Št–Pi 8:00–12:00'],
  ['leaves a closed day out of a range', 'Po 8:00–12:00\nSt 8:00–12:00', 'Po 8:00–12:00\nSt 8:00–12:00'],
  ['keeps days with different hours apart', 'Po 8:00–12:00\nÚt 8:00–13:00', 'Po 8:00–12:00\nÚt 8:00–13:00'],
  ['sorts days', 'Út 8:00–12:00\nPo 8:00–12:00', 'Po–Út 8:00–12:00'],
  [
    'keeps days under their headings',
    'Léto:\nÚt 8:00–12:00\nZima:\nPo 8:00–12:00',
    'Léto:\nÚt 8:00–12:00\nZima:\nPo 8:00–12:00',
  ],
  [
    'brackets the note of a range',
    'Po 8:00 - 12:00 - pro objednané., 13:00 - 15:00',
    'Po 8:00–12:00 (pro objednané), 13:00–15:00',
  ],
  ['keeps midnight', 'So 0:00 - 23:59', 'So 0:00–23:59'],
  ['keeps free text', 'po dohodě', 'po dohodě'],
  ['does not read the preposition "po" as Monday', 'St 8:00–12:00\npo dohodě', 'St 8:00–12:00\npo dohodě'],
])('%s', (_description, text, expected) => {
  expect(normalizeHours(text)).toBe(expected);
});
