import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const onboarding: Translation<typeof cs.onboarding> = {
  tagline: 'Pomoc pre tých, ktorí sa starajú o blízkych.',
  continueInLanguage: 'Pokračovať po slovensky',
  largerText: 'Väčšie písmo',
  defaultText: 'Bežné písmo',
  importBackup: 'Mám zálohu zo starého telefónu',
  privacy: 'Zadarmo · bez účtu · bez internetu',
  picker: {
    title: 'Kde žije váš blízky?',
    subtitle: 'Stačí napísať obec. Polohu nezisťujeme.',
    filter: 'Obec, okres alebo PSČ',
    districts: 'Okresy',
    municipalities: 'Obce',
    postalCodeDistricts: 'Okresy podľa PSČ',
    moreMunicipalities: 'Obcí je viac. Napíšte dlhšiu časť názvu.',
    noMatch: {
      title: 'Také miesto sme nenašli',
      message: 'Miestne časti v zozname nie sú. Skúste PSČ alebo obec, pod ktorú miesto patrí.',
      action: 'Zobraziť všetky okresy',
    },
    otherCountry: { CZ: 'Hľadať v Česku', SK: 'Hľadať na Slovensku' },
  },
};
