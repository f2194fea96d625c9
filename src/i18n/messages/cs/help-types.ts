export const helpTypes = {
  respite: {
    name: 'Odlehčovací služba',
    hint: 'Čas na váš oddech',
    description: 'Zastoupí vás na pár hodin i týdnů, když si potřebujete odpočinout nebo něco zařídit.',
  },
  personal_assistance: {
    name: 'Osobní asistence',
    hint: 'Doprovod a dohled',
    description: 'Asistent je s vaším blízkým doma i venku a pomáhá mu s tím, co sám nezvládne.',
  },
  home_care: {
    name: 'Pečovatelská služba',
    hint: 'Hygiena, jídlo, úklid',
    description: 'Pečovatelka přijde domů a pomůže s hygienou, jídlem, nákupem nebo úklidem.',
  },
  day_centre: {
    name: 'Denní stacionář',
    hint: 'Program přes den',
    description: 'Přes den má váš blízký péči, program a společnost. Na noc se vrací domů.',
  },
  carer_counselling: {
    name: 'Poradenství',
    hint: 'Rada zdarma',
    description: 'Poradí s dávkami, úřady i výběrem služeb. Každá poradna má své zaměření.',
  },
  support_group: {
    name: 'Podpůrné skupiny',
    hint: 'Sdílení s ostatními',
    description: 'Setkání s lidmi, kteří také pečují a vědí, co prožíváte.',
  },
  home_hospice: {
    name: 'Domácí hospic',
    hint: 'Péče v závěru života',
    description: 'Zdravotníci dojíždějí domů a mírní potíže, aby váš blízký mohl zůstat doma až do konce.',
  },
  aid_rental: {
    name: 'Půjčovna pomůcek',
    hint: 'Lůžka, vozíky',
    description: 'Půjčí vám pomůcky pro péči doma, například polohovací lůžko, vozík nebo chodítko.',
  },
  home_health: {
    name: 'Domácí zdravotní péče',
    hint: 'Sestra u vás doma',
    description:
      'Sestra přijde domů kvůli převazům, injekcím nebo odběrům. Péči předepisuje lékař a hradí ji pojišťovna.',
  },
  senior_home: {
    name: 'Domov pro seniory',
    hint: 'Bydlení s péčí',
    description: 'Bydlení, strava a stálá péče pro starší lidi, kteří se bez pravidelné pomoci neobejdou.',
  },
  special_regime_home: {
    name: 'Domov se zvláštním režimem',
    hint: 'Péče například při demenci',
    description:
      'Bydlení a stálá péče například pro lidi s demencí nebo duševní nemocí. Každý domov má své zaměření.',
  },
} as const;
