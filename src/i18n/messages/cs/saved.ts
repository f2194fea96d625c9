export const saved = {
  title: 'Uložené',
} as const;
