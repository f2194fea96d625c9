export const helplines = {
  title: 'Linky pomoci',
} as const;
