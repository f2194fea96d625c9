type OfficialTypeKey = 'earlyIntervention' | 'dayServices' | 'temporaryStay' | 'assistanceAgency';

/** The registered services that the description of their help type would misrepresent. */
const KEYS_BY_OFFICIAL_TYPE = new Map<string, OfficialTypeKey>([
  ['raná péče', 'earlyIntervention'],
  ['služba včasnej intervencie', 'earlyIntervention'],
  ['centra denních služeb', 'dayServices'],
  ['zariadenie opatrovateľskej služby', 'temporaryStay'],
  ['sprostredkovanie osobnej asistencie', 'assistanceAgency'],
]);

export function findOfficialTypeKey(officialType: string | null): OfficialTypeKey | undefined {
  return officialType === null ? undefined : KEYS_BY_OFFICIAL_TYPE.get(officialType.toLowerCase());
}
