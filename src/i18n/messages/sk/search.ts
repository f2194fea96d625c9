import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const search: Translation<typeof cs.search> = {
  title: 'Hľadanie',
  placeholder: 'Hľadať službu, domov alebo radu',
  intro: 'Napíšte vlastnými slovami, čo riešite. Môžete pridať aj mesto alebo názov služby.',
  privacy: 'Hľadá sa len vo vašom telefóne a hľadaný text sa neukladá.',
  examplesTitle: 'Skúste napríklad',
  examples: {
    bed: 'polohovacia posteľ',
    carer: 'opatrovateľka',
    money: 'peniaze',
    home: 'domov dôchodcov',
    dementia: 'demencia',
    holiday: 'dovolenka',
    hospice: 'hospic',
    crisis: 'nevládzem',
  },
  shortcutsTitle: 'Neviete, čo hľadať?',
  groups: {
    help_type: 'Druhy pomoci',
    article: 'Rady a návody',
    calculator: 'Kalkulačky',
    helpline: 'Linky pomoci',
    district: 'Služby vo vašom okrese',
    neighbours: 'Služby v susedných okresoch',
    country: 'Služby v ostatných okresoch',
  },
  showAll: 'Zobraziť všetko ({{total}})',
  suggestion: {
    title: 'Myslíte „{{query}}“?',
    message: 'Presne to, čo píšete, sme nenašli. Ukazujeme výsledky pre „{{query}}“.',
  },
  partialMatch: 'Všetkým slovám naraz nič nezodpovedá. Toto súvisí aspoň s niektorými z nich.',
  noMatch: {
    title: 'Nič sme nenašli',
    message: 'Skúste menej slov, iné slovo alebo názov najbližšieho mesta.',
  },
};
