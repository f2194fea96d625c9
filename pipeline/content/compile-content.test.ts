import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { COUNTRY_CODES } from '@/domain/country';

import { compileContent } from './compile-content';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../fixtures/files';

const content = compileContent();

describe.each(COUNTRY_CODES)('the content of %s', (countryCode) => {
  const { articles, helplines } = content.countries[countryCode];

  test('has at least 14 articles', () => {
    expect(articles.length).toBeGreaterThanOrEqual(14);
  });

  test('covers all five topics in display order', () => {
    const topics = [...new Set(articles.map((article) => article.topic))];

    expect(topics).toEqual(['benefits', 'first_steps', 'choose_home', 'apply', 'costs']);
  });

  test('has the three emergency numbers', () => {
    const phones = helplines.filter(({ kind }) => kind === 'emergency').map(({ phone }) => phone);

    expect(phones.sort()).toEqual(['112', '155', '158']);
  });

  test('puts a round-the-clock line after the first paragraph of the crisis article', () => {
    const targets = helplines
      .filter(({ isAlwaysOpen }) => isAlwaysOpen)
      .map(({ id }) => expect.objectContaining({ target: { kind: 'helpline', helplineId: id } }));

    expect(targets).toContainEqual(articles.find(({ id }) => id === 'when-you-cannot-go-on')?.body[1]);
  });
});

test('sorts the articles of a topic by order', () => {
  const costArticles = content.countries.CZ.articles.filter(({ topic }) => topic === 'costs');

  expect(costArticles.map(({ id }) => id)).toEqual(['home-costs', 'home-care-costs']);
});

describe('an edited content directory', () => {
  let directory: string;

  function prependHelplines(helplines: { id: string; phone?: string; isAlwaysOpen?: boolean }[]): void {
    const entries = helplines.map(
      ({ id, phone = "'155'", isAlwaysOpen = true }) => `- id: ${id}
  kind: support
  name: Name
  description: Description
  phone: ${phone}
  isFree: true
  isAlwaysOpen: ${isAlwaysOpen}
  hours: null
`,
    );
    const filePath = path.join(directory, 'cz/helplines.yaml');
    writeFileSync(filePath, entries.join('') + readFileSync(filePath, 'utf8'));
  }

  beforeEach(() => {
    directory = createTemporaryDirectory();
    cpSync(path.resolve(__dirname, '../../content'), directory, { recursive: true });
  });

  afterEach(removeTemporaryDirectories);

  test('lists round-the-clock lines first', () => {
    prependHelplines([{ id: 'daytime', isAlwaysOpen: false }, { id: 'nonstop' }]);

    expect(compileContent(directory).countries.CZ.helplines[0]?.id).toBe('nonstop');
  });

  test('rejects a duplicate helpline id', () => {
    prependHelplines([{ id: 'line' }, { id: 'line' }]);

    expect(() => compileContent(directory)).toThrow('helplines.yaml:9: 1: Duplicate id "line"');
  });

  test('rejects an unquoted phone number', () => {
    prependHelplines([{ id: 'first' }, { id: 'second', phone: '155' }]);

    expect(() => compileContent(directory)).toThrow('helplines.yaml:13: 1.phone:');
  });

  test('rejects a rate that is not a number', () => {
    writeFileSync(
      path.join(directory, 'cz/rates.yaml'),
      'updatedAt: 2027-01-08\nrates:\n  fee:\n    unit: currency\n    value: 5 400\n',
    );

    expect(() => compileContent(directory)).toThrow('rates.yaml:5: rates.fee.value:');
  });

  test('rejects a missing required article', () => {
    rmSync(path.join(directory, 'sk/articles/home-costs.md'));

    expect(() => compileContent(directory)).toThrow('home-costs.md:1: Missing required article "home-costs"');
  });
});
