export const guides = {
  title: 'Průvodce',
} as const;
