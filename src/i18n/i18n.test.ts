import * as cs from './messages/cs';
import * as sk from './messages/sk';

/** Replaces each message with the sorted names of its placeholders. */
function extractPlaceholders(messages: object): object {
  return JSON.parse(JSON.stringify(messages), (_, value) =>
    typeof value === 'string' ? (value.match(/\{\{\w+\}\}/g) ?? []).sort().join() : value,
  );
}

test('every Slovak message has the placeholders of its Czech counterpart', () => {
  expect(extractPlaceholders(sk)).toEqual(extractPlaceholders(cs));
});
