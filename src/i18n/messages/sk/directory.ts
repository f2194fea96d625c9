import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const directory: Translation<typeof cs.directory> = {
  filter: 'Názov alebo obec',
  allFilter: 'Všetko',
  filters: {
    seniors: 'Seniori',
    children: 'Deti',
    adults: 'Dospelí',
    dementia: 'Demencia',
    disability: 'Postihnutie',
    autism: 'Autizmus',
    chronic_illness: 'Chronická choroba',
    mental_illness: 'Duševná choroba',
    addiction: 'Závislosť',
    palliative: 'Záver života',
    carers: 'Opatrujúci',
    in_home: 'U vás doma',
    outpatient: 'S dochádzaním',
    residential: 'S pobytom',
  },
  unconfirmed: {
    title: 'Možno pomôžu aj tieto',
    message: 'Register pri nich tento údaj neuvádza. Opýtajte sa priamo.',
  },
  noMatch: {
    title: 'Nič také tu nemáme',
    message: 'Skúste kratší názov alebo menej filtrov.',
    action: 'Zrušiť filtre',
  },
  noneRegistered: {
    title: 'V tomto okrese nie je registrovaný žiadny poskytovateľ tohto typu',
    message: 'Mnohí poskytovatelia pomáhajú aj ľuďom z iných okresov.',
  },
  noneListed: {
    title: 'Tu zatiaľ v adresári nikoho nemáme',
    message: 'Adresár nie je pri tomto druhu pomoci úplný. Opýtajte sa aj na obecnom úrade alebo u lekára.',
  },
  partialCoverage: 'Zoznam nemusí byť úplný. Poskytovateľov tu môže byť viac.',
  nearby: {
    neighbours: 'Susedné okresy',
    region: 'Ďalšie okresy v kraji',
    showAll: 'Zobraziť všetko v okolí ({{total}})',
    subtitle: 'okolie okresu {{name}}',
  },
  otherOptions: {
    title: 'Kde hľadať ďalej',
    registry: 'Oficiálny register',
    registryHint: 'Otvorí sa na internete',
  },
  homes: {
    title: 'Zariadenia',
    typeLabel: 'Druh zariadenia',
    senior_home: 'Pre seniorov · {{total}}',
    special_regime_home: 'Špecializované · {{total}}',
    guide: 'Ako vybrať zariadenie a koľko stojí',
  },
};
