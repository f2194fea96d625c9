export const calculators = {
  title: 'Kalkulačky',
  names: {
    allowance: { CZ: 'Příspěvek na péči', SK: 'Příspěvek při odkázanosti' },
    'leave-income': { CZ: 'Ošetřovné', SK: 'Ošetřovné' },
    'home-cost': { CZ: 'Cena domova', SK: 'Cena zařízení' },
  },
  hints: {
    allowance: 'Odhad výše',
    'leave-income': 'Kolik dostanete místo mzdy',
    'home-cost': 'Kolik se platí a co zůstane',
  },
} as const;
