export type Municipality = {
  name: string;
  districtId: string;
  /** Zero where it is unknown. */
  population: number;
  postalCodes: string[];
};
