import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const calculators: Translation<typeof cs.calculators> = {
  title: 'Kalkulačky',
  names: {
    allowance: { CZ: 'Príspevok na starostlivosť', SK: 'Príspevok pri odkázanosti' },
    'leave-income': { CZ: 'Ošetrovné', SK: 'Ošetrovné' },
    'home-cost': { CZ: 'Cena domova', SK: 'Cena zariadenia' },
  },
  hints: {
    allowance: 'Odhad výšky',
    'leave-income': 'Koľko dostanete namiesto mzdy',
    'home-cost': 'Koľko sa platí a čo zostane',
  },
};
