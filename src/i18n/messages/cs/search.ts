export const search = {
  placeholder: 'Hledat službu, domov nebo radu',
} as const;
