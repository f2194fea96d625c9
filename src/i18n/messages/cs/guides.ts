export const guides = {
  title: 'Průvodce',
  selfTestHint: 'Krátký test',
  topics: {
    benefits: 'Dávky a práva',
    first_steps: 'První kroky',
    choose_home: 'Výběr domova',
    apply: 'Podání žádosti',
    costs: 'Kolik to stojí',
  },
  readingTime: '{{minutes}}\u00a0min čtení',
  updatedAt: 'stav k {{date}}',
  stale: {
    title: 'Článek je starší než rok',
    message: 'Částky a lhůty se mohly změnit. Ověřte si je na úřadě a aktualizujte aplikaci.',
  },
  callouts: { tip: 'Tip', warning: 'Pozor' },
  checklist: {
    progress: '{{completedCount}} z {{totalCount}}',
    vocalizedProgress: '{{completedCount}} ze {{totalCount}}',
    label: 'Hotovo {{progress}}',
  },
  calculator: 'Kalkulačka',
  sources: 'Oficiální zdroje',
  disclaimer: 'Jde o obecné informace. Nenahrazují radu lékaře či právníka ani rozhodnutí úřadu.',
  share: 'Sdílet článek',
  shareCredit: 'Z aplikace Opora, stav k {{date}}.',
  speech: {
    start: 'Přečíst nahlas',
    turnOff: 'Vypnout čtení nahlas',
    stop: 'Zastavit čtení',
    resume: 'Číst dál',
    failure: {
      title: 'Čtení nahlas se nezdařilo',
      CZ: 'V nastavení telefonu zkontrolujte, že má převod textu na řeč nainstalovaný český hlas.',
      SK: 'V nastavení telefonu zkontrolujte, že má převod textu na řeč nainstalovaný slovenský hlas.',
    },
  },
} as const;
