import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const guides: Translation<typeof cs.guides> = {
  title: 'Sprievodca',
  selfTestHint: 'Krátky test',
  topics: {
    benefits: 'Dávky a práva',
    first_steps: 'Prvé kroky',
    choose_home: 'Výber zariadenia',
    apply: 'Podanie žiadosti',
    costs: 'Koľko to stojí',
  },
  readingTime: '{{minutes}}\u00a0min čítania',
  updatedAt: 'stav k {{date}}',
  stale: {
    title: 'Článok je starší ako rok',
    message: 'Sumy a lehoty sa mohli zmeniť. Overte si ich na úrade a aktualizujte aplikáciu.',
  },
  callouts: { tip: 'Tip', warning: 'Pozor' },
  checklist: {
    progress: '{{completedCount}} z {{totalCount}}',
    vocalizedProgress: '{{completedCount}} zo {{totalCount}}',
    label: 'Hotovo {{progress}}',
  },
  calculator: 'Kalkulačka',
  sources: 'Oficiálne zdroje',
  disclaimer: 'Ide o všeobecné informácie. Nenahrádzajú radu lekára či právnika ani rozhodnutie úradu.',
  share: 'Zdieľať článok',
  shareCredit: 'Z aplikácie Opora, stav k {{date}}.',
  speech: {
    start: 'Prečítať nahlas',
    turnOff: 'Vypnúť čítanie nahlas',
    stop: 'Zastaviť čítanie',
    resume: 'Čítať ďalej',
    failure: {
      title: 'Čítanie nahlas sa nepodarilo',
      CZ: 'V nastaveniach telefónu skontrolujte, či má prevod textu na reč nainštalovaný český hlas.',
      SK: 'V nastaveniach telefónu skontrolujte, či má prevod textu na reč nainštalovaný slovenský hlas.',
    },
  },
};
