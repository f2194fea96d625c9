import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const common: Translation<typeof cs.common> = {
  back: 'Späť',
  close: 'Zavrieť',
  cancel: 'Zrušiť',
  acknowledge: 'Rozumiem',
  retry: 'Skúsiť znova',
  search: 'Hľadať',
  clearText: 'Vymazať text',
  goHome: 'Späť na úvod',
  countries: { CZ: 'Česko', SK: 'Slovensko' },
  district: 'okres {{name}}',
  serviceCount_one: '{{count}} služba',
  serviceCount_few: '{{count}} služby',
  serviceCount_other: '{{count}} služieb',
  homeCount_one: '{{count}} zariadenie',
  homeCount_few: '{{count}} zariadenia',
  homeCount_other: '{{count}} zariadení',
  resultCount_one: '{{count}} výsledok',
  resultCount_few: '{{count}} výsledky',
  resultCount_other: '{{count}} výsledkov',
  localCount: '{{providers}} vo vašom okrese',
  nearbyCount: '{{providers}} v okolí',
  noLocalProviders: 'Poradíme, kde hľadať',
  call: 'Zavolať {{target}}',
  readingTime: '{{minutes}}\u00a0min',
  sampleData: 'Ukážkové údaje: poskytovatelia sú vymyslení.',
  notFound: {
    title: 'Túto stránku sme nenašli',
    message: 'Odkaz je možno starý alebo neúplný. Z úvodnej obrazovky sa dostanete ku všetkému.',
  },
};
