import type { Provider } from '@/domain/provider';
import { createProvider } from '@test/create-provider';

import { formatSummary, formatWebHost } from './format-provider';
import { I18N_INSTANCES } from './i18n';

test.each<[Partial<Provider>, string]>([
  [{ summary: 'Víkendové pobyty', targetGroups: ['seniors'] }, 'Víkendové pobyty'],
  [{ targetGroups: ['seniors'] }, 'Pro seniory'],
  [{ targetGroups: ['dementia', 'seniors'] }, 'Pro seniory a lidi s demencí'],
  [{ targetGroups: ['disability'], ageGroups: ['children'] }, 'Pro děti s postižením'],
  [{ targetGroups: ['disability', 'autism', 'addiction'] }, 'Pro lidi s autismem nebo s postižením a další'],
  [{ ageGroups: ['children', 'adults'] }, 'Pro děti i dospělé'],
  [{ officialType: 'raná péče' }, 'Raná péče'],
])('summarises %j as "%s"', (overrides, expected) => {
  expect(formatSummary(I18N_INSTANCES.cs.t, createProvider(overrides))).toBe(expected);
});

test('composes the summary in the interface language', () => {
  const provider = createProvider({ targetGroups: ['seniors', 'disability', 'carers'] });

  expect(formatSummary(I18N_INSTANCES.sk.t, provider)).toBe(
    'Pre seniorov, ľudí s postihnutím a opatrujúcich',
  );
});

test('shortens a web address to its host', () => {
  expect(formatWebHost('https://www.example.org/index.php?id=1')).toBe('example.org');
});
