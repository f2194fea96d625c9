import { parseSearchTerms } from '@/domain/text-match';

const CZECH_PHRASES = [
  'pečovatelská služba, pečovatelské služby, dům s pečovatelskou službou, DPS',
  'odlehčovací služby, odlehčovacích služeb, respitní péče',
  'osobní asistence, asistenční služba',
  'denní stacionář, stacionáře, centrum denních služeb, centra',
  'odborné sociální poradenství, odborná poradna, sociálních služeb, raná péče, rané péče',
  'domov pro seniory, domovy se zvláštním režimem, domov důchodců, domov seniorů, DZR',
  'agentura domácí zdravotní péče, ošetřovatelská služba, mobilní hospic',
  'terénní, ambulantní a pobytová forma, pobytové, charitní',
  'středisko osobní hygieny, kontaktní místo, detašované pracoviště, pobočka, kancelář, zázemí, zařízení',
  'občanská poradna, poradenské centrum pro rodinu, manželství a mezilidské vztahy, rodinná psychologická',
  'centrum odborného sociálního poradenství, pro pečující, pro podporu pečujících osob',
  'pro osoby, lidi, děti a dospělé se zdravotním, mentálním a kombinovaným postižením',
  'zdravotně a mentálně postižené, denní pobyt, krátkodobé péče, sociálně zdravotních, ošetřovatelské',
  'městská, sociální oddělení, organizační složka, sídlo, v rodinách, okrsek I II III IV V 1 2 3 4 5',
  // Misspellings that the registry publishes.
  'pečovateslká slsužba, pečovatelké, cetrum',
];

const SLOVAK_PHRASES = [
  'ADOS, agentúra domácej ošetrovateľskej starostlivosti, mobilný hospic',
  'opatrovateľská služba, zariadenie opatrovateľskej služby, odľahčovacia služba',
  'denný stacionár, špecializované zariadenie, zariadenie pre seniorov',
  'základné sociálne poradenstvo, služba včasnej intervencie',
  'sprostredkovanie osobnej asistencie, požičiavanie pomôcok',
];

/** The search terms that describe a kind of service or site, and identify no provider. */
export const GENERIC_WORDS = new Set([...CZECH_PHRASES, ...SLOVAK_PHRASES].flatMap(parseSearchTerms));
