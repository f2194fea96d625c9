import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const helpTypes: Translation<typeof cs.helpTypes> = {
  respite: {
    name: 'Odľahčovacia služba',
    hint: 'Čas na váš oddych',
    description: 'Zastúpi vás na pár hodín aj týždňov, keď si potrebujete oddýchnuť alebo niečo vybaviť.',
  },
  personal_assistance: {
    name: 'Osobná asistencia',
    hint: 'Sprievod a dohľad',
    description: 'Asistent je s vaším blízkym doma aj vonku a pomáha mu s tým, čo sám nezvládne.',
  },
  home_care: {
    name: 'Opatrovateľská služba',
    hint: 'Hygiena, jedlo, nákup',
    description: 'Opatrovateľka príde domov a pomôže s hygienou, jedlom, nákupom alebo upratovaním.',
  },
  day_centre: {
    name: 'Denný stacionár',
    hint: 'Program cez deň',
    description: 'Cez deň má váš blízky opateru, program a spoločnosť. Na noc sa vracia domov.',
  },
  carer_counselling: {
    name: 'Poradenstvo',
    hint: 'Rada, čo ďalej',
    description: 'Poradia s dávkami, úradmi aj výberom služieb. Každá poradňa má svoje zameranie.',
  },
  support_group: {
    name: 'Podporné skupiny',
    hint: 'Stretnutia s ostatnými',
    description: 'Stretnutia s ľuďmi, ktorí sa tiež starajú a vedia, čo prežívate.',
  },
  home_hospice: {
    name: 'Mobilný hospic',
    hint: 'Opatera v závere života',
    description:
      'Zdravotníci dochádzajú domov a zmierňujú ťažkosti, aby váš blízky mohol zostať doma až do konca.',
  },
  aid_rental: {
    name: 'Požičovňa pomôcok',
    hint: 'Postele, vozíky',
    description: 'Požičia vám pomôcky na opateru doma, napríklad polohovateľnú posteľ, vozík alebo chodúľku.',
  },
  home_health: {
    name: 'Domáca ošetrovateľská starostlivosť',
    hint: 'Sestra u vás doma',
    description:
      'Sestra príde domov na preväzy, injekcie alebo odbery. Návštevy navrhuje lekár a schválené výkony hradí poisťovňa.',
  },
  senior_home: {
    name: 'Zariadenie pre seniorov',
    hint: 'Bývanie s opaterou',
    description:
      'Bývanie, strava a stála opatera pre starších ľudí, ktorí sa bez pravidelnej pomoci nezaobídu.',
  },
  special_regime_home: {
    name: 'Špecializované zariadenie',
    hint: 'Opatera napríklad pri demencii',
    description:
      'Bývanie a stála opatera napríklad pre ľudí s demenciou alebo duševnou chorobou. Každé zariadenie má svoje zameranie.',
  },
};
