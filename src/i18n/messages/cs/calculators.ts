export const calculators = {
  title: 'Kalkulačky',
} as const;
