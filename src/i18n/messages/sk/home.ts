import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const home: Translation<typeof cs.home> = {
  districtLabel: 'Pomoc v okrese',
  change: 'Zmeniť',
  changeDistrict: 'Zmeniť okres',
  urgent: { title: 'Prišlo to náhle?', subtitle: 'Prvé kroky a linky pomoci' },
  helpTypesTitle: 'S čím potrebujete pomôcť?',
  nearbyCount: '{{total}} v okolí',
  coverageGap:
    'Väčšinu tunajších služieb zatiaľ v adresári nemáme. Ťuknite aj tam, kde je nula: poradíme, kde hľadať.',
  staleData: {
    title: 'Adresár je starší ako rok',
    message: 'Údaje sú k {{date}}. Overte si ich u poskytovateľa a aktualizujte aplikáciu.',
  },
  homes: {
    title: 'Keď opatera doma nestačí',
    action: 'Zobraziť zariadenia',
    none: 'Zariadenia pre seniorov a špecializované zariadenia',
    senior_home_one: '{{count}} zariadenie pre seniorov',
    senior_home_few: '{{count}} zariadenia pre seniorov',
    senior_home_other: '{{count}} zariadení pre seniorov',
    special_regime_home_one: '{{count}} špecializované zariadenie',
    special_regime_home_few: '{{count}} špecializované zariadenia',
    special_regime_home_other: '{{count}} špecializovaných zariadení',
  },
  followUps: { title: 'Je čas znova sa ozvať', date: 'Naplánované na {{date}}' },
  keptResult: {
    title: 'Odporúčania z testu',
    delete: 'Vymazať výsledok',
    confirmTitle: 'Vymazať výsledok testu?',
    confirmMessage: 'Test si môžete kedykoľvek urobiť znova.',
    confirm: 'Vymazať',
  },
  quickLinks: {
    title: 'Neviete, kde začať?',
    firstSteps: { title: 'Prvé kroky', subtitle: 'Čo vybaviť dnes a čo počká' },
    benefits: { title: 'Dávky a práva', subtitle: 'Na čo máte nárok' },
  },
};
