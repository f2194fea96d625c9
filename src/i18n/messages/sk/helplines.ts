import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const helplines: Translation<typeof cs.helplines> = {
  title: 'Linky pomoci',
  linkHint: 'Kam zavolať vo dne aj v noci',
  screenTitle: 'Pomoc hneď teraz',
  country: 'Krajina',
  emergency: 'Keď ide o život',
  alwaysOpen: 'Vypočujú vás aj v noci',
  firstSteps: 'Prvé kroky',
  other: 'Ďalšie linky a poradne',
  call: 'Zavolať',
  nonstop: 'Nonstop',
  unknownHours: 'Prevádzkový čas nemáme overený',
  free: 'bezplatne',
  abroad:
    'Zo zahraničia sa na krátke a bezplatné čísla nemusíte dovolať. Linka 112 funguje v celej Európskej únii.',
};
