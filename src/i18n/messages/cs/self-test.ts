export const selfTest = {
  title: 'Jsem pečující?',
} as const;
