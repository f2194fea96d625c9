/** A village without street names addresses a house by its number alone. */
export function formatCzechStreet(streetName: string, houseNumber: string): string {
  if (streetName === '' && /^\d/.test(houseNumber)) return `č. p. ${houseNumber}`;
  return `${streetName} ${houseNumber}`.trim();
}
