export const onboarding = {
  tagline: 'Pomoc pro ty, kdo pečují o blízké.',
  continueInLanguage: 'Pokračovat česky',
  largerText: 'Větší písmo',
  defaultText: 'Běžné písmo',
  importBackup: 'Mám zálohu ze starého telefonu',
  privacy: 'Zdarma · bez účtu · bez internetu',
  picker: {
    title: 'Kde žije váš blízký?',
    subtitle: 'Stačí napsat obec. Polohu nezjišťujeme.',
    filter: 'Obec, okres nebo PSČ',
    districts: 'Okresy',
    municipalities: 'Obce',
    postalCodeDistricts: 'Okresy podle PSČ',
    moreMunicipalities: 'Obcí je víc. Napište delší část názvu.',
    noMatch: {
      title: 'Takové místo jsme nenašli',
      message: 'Místní části v seznamu nejsou. Zkuste PSČ nebo obec, pod kterou místo patří.',
      action: 'Zobrazit všechny okresy',
    },
    otherCountry: { CZ: 'Hledat v Česku', SK: 'Hledat na Slovensku' },
  },
} as const;
