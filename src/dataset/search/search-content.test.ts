import { CALCULATOR_IDS } from '@/domain/article';
import { COUNTRY_CODES, LANGUAGES, type CountryCode } from '@/domain/country';
import { HELP_TYPES } from '@/domain/help-type';
import * as cs from '@/i18n/messages/cs';
import * as sk from '@/i18n/messages/sk';
import { createDataset } from '@test/create-dataset';

import { searchDataset } from './search-dataset';

const MESSAGES = { cs, sk };
const dataset = createDataset();

function listTargets(query: string, countryCode: CountryCode = 'CZ'): string[] {
  const { groups } = searchDataset(dataset, dataset.directories[countryCode].districts[0]!, query);
  return groups
    .flatMap((group) => ('targets' in group ? group.targets : []))
    .map((target) => Object.values(target).join('/'));
}

describe.each(COUNTRY_CODES)('in %s', (countryCode) => {
  test.each([
    ['postel', 'help_type/aid_rental'],
    ['polohovací postele', 'help_type/aid_rental'],
    ['polohov', 'help_type/aid_rental'],
    ['alzheimer', 'article/dementia'],
    ['maminka má alzheimera, co mám dělat?', 'article/dementia'],
    ['domov důchodců', 'help_type/senior_home'],
    ['domov dôch', 'help_type/senior_home'],
    ['dovolená', 'help_type/respite'],
    ['dovolenku', 'help_type/respite'],
    ['peníze', 'article/benefits-overview'],
    ['důchod', 'article/pension-and-insurance'],
    ['cena domova', 'article/home-costs'],
    ['opatrovateľská', 'help_type/home_care'],
    ['opatrovateľský príspevok', 'article/care-allowance'],
    ['pleny', 'article/preparing-the-home'],
    ['záchranka', 'helpline/ambulance'],
    ['155', 'helpline/ambulance'],
    ['táta upadl a nehýbe se', 'helpline/ambulance'],
  ])('"%s" ranks %s first', (query, expected) => {
    expect(listTargets(query, countryCode)[0]).toBe(expected);
  });

  test.each(dataset.content.countries[countryCode].articles)(
    '"$title" finds its article',
    ({ id, title }) => {
      const articleTargets = listTargets(title, countryCode).filter((target) =>
        target.startsWith('article/'),
      );

      expect(articleTargets[0]).toBe(`article/${id}`);
    },
  );

  test.each(dataset.content.countries[countryCode].helplines)(
    '"$name" finds its helpline',
    ({ id, name }) => {
      expect(listTargets(name, countryCode)).toContain(`helpline/${id}`);
    },
  );

  describe.each(LANGUAGES)('with the language %s', (language) => {
    const { helpTypes, calculators, search } = MESSAGES[language];

    test.each(HELP_TYPES)('the name of %s ranks it first', (helpType) => {
      expect(listTargets(helpTypes[helpType].name, countryCode)[0]).toBe(`help_type/${helpType}`);
    });

    test.each(CALCULATOR_IDS)('the name of the calculator %s finds it', (id) => {
      expect(listTargets(calculators.names[id][countryCode], countryCode)).toContain(`calculator/${id}`);
    });

    test.each(Object.values(search.examples))('the example "%s" has results', (query) => {
      expect(listTargets(query, countryCode)).not.toEqual([]);
    });
  });
});

test.each([
  ['CZ', 'nemůžu dál', 'helpline/psychological-first-aid'],
  ['CZ', 'já už to opravdu nezvládám', 'helpline/psychological-first-aid'],
  ['CZ', 'chci umřít', 'helpline/psychological-first-aid'],
  ['CZ', '116 123', 'helpline/psychological-first-aid'],
  ['SK', 'už naozaj nevládzem', 'helpline/nezabudka'],
  ['SK', '0800 800 566', 'helpline/nezabudka'],
] as const)('in %s, "%s" ranks the crisis line first', (countryCode, query, expected) => {
  expect(listTargets(query, countryCode)[0]).toBe(expected);
});

test("finds a word that only an article's body has", () => {
  expect(listTargets('dálniční známka')).toEqual(['article/disability-cards-and-aids']);
});

test.each(['?!', '#article', 'constructor'])('finds nothing for "%s"', (query) => {
  expect(listTargets(query)).toEqual([]);
});
