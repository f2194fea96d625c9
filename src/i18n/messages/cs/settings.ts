export const settings = {
  title: 'Nastavení',
} as const;
