export const home = {
  districtLabel: 'Pomoc v okrese',
  change: 'Změnit',
  changeDistrict: 'Změnit okres',
  urgent: { title: 'Péče přišla náhle?', subtitle: 'První kroky a linky pomoci' },
  helpTypesTitle: 'S čím potřebujete pomoci?',
  nearbyCount: '{{total}} v okolí',
  coverageGap:
    'Většinu zdejších služeb zatím v adresáři nemáme. Klepněte i tam, kde je nula: poradíme, kde hledat.',
  staleData: {
    title: 'Adresář je starší než rok',
    message: 'Údaje jsou k {{date}}. Ověřte si je u poskytovatele a aktualizujte aplikaci.',
  },
  homes: {
    title: 'Když péče doma nestačí',
    action: 'Zobrazit domovy',
    none: 'Domovy pro seniory a domovy se zvláštním režimem',
    senior_home_one: '{{count}} domov pro seniory',
    senior_home_few: '{{count}} domovy pro seniory',
    senior_home_other: '{{count}} domovů pro seniory',
    special_regime_home_one: '{{count}} domov se zvláštním režimem',
    special_regime_home_few: '{{count}} domovy se zvláštním režimem',
    special_regime_home_other: '{{count}} domovů se zvláštním režimem',
  },
  followUps: { title: 'Je čas se znovu ozvat', date: 'Naplánováno na {{date}}' },
  keptResult: {
    title: 'Doporučení z testu',
    delete: 'Smazat výsledek',
    confirmTitle: 'Smazat výsledek testu?',
    confirmMessage: 'Test si můžete kdykoli udělat znovu.',
    confirm: 'Smazat',
  },
  quickLinks: {
    title: 'Nevíte, kde začít?',
    firstSteps: { title: 'První kroky', subtitle: 'Co zařídit dnes a co počká' },
    benefits: { title: 'Dávky a práva', subtitle: 'Na co máte nárok' },
  },
} as const;
