export const helplines = {
  title: 'Linky pomoci',
  linkHint: 'Kam zavolat ve dne i v noci',
  screenTitle: 'Pomoc hned teď',
  country: 'Země',
  emergency: 'Když jde o život',
  alwaysOpen: 'Vyslechnou vás i v noci',
  firstSteps: 'První kroky',
  other: 'Další linky a poradny',
  call: 'Zavolat',
  nonstop: 'Nonstop',
  unknownHours: 'Provozní dobu nemáme ověřenou',
  free: 'zdarma',
  abroad:
    'Ze zahraničí se na krátká a bezplatná čísla nemusíte dovolat. Linka 112 funguje v celé Evropské unii.',
} as const;
