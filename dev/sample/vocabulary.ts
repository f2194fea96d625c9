import type { CountryCode } from '@/domain/country';
import type { HelpType } from '@/domain/help-type';

type Vocabulary = {
  namePrefixes: Record<HelpType, string[]>;
  nameSuffixes: string[];
  legalForms: string[];
  /** Each means "sample" or "invented", so that no address exists. */
  streets: string[];
  villagePrefixes: string[];
  villageSuffixes: string[];
  hours: string[];
};

export const VOCABULARIES: Record<CountryCode, Vocabulary> = {
  CZ: {
    namePrefixes: {
      respite: ['Odlehčovací služba', 'Centrum'],
      personal_assistance: ['Asistence', 'Osobní asistence'],
      home_care: ['Pečovatelská služba', 'Péče doma'],
      day_centre: ['Stacionář', 'Denní centrum'],
      carer_counselling: ['Poradna'],
      support_group: ['Klub pečujících'],
      home_hospice: ['Domácí hospic', 'Mobilní hospic'],
      aid_rental: ['Půjčovna pomůcek'],
      home_health: ['Domácí péče', 'Sestry'],
      senior_home: ['Domov', 'Dům seniorů'],
      special_regime_home: ['Dům', 'Rezidence'],
    },
    nameSuffixes: splitWords(
      'Javor Bříza Jasan Habr Modřín Kalina Šípek Meduňka Šalvěj Heřmánek Pomněnka Petrklíč Kopretina Jetel ' +
        'Vřes Skřivan Vlaštovka Sýkorka Studánka Lávka Lucerna Paprsek Rosa Palouk Zátiší Souznění Úsvit Vánek',
    ),
    legalForms: ['z. ú.', 'z. s.', 'o. p. s.', 's. r. o.'],
    streets: ['Ukázková', 'Smyšlená', 'Příkladná', 'Ukázkové náměstí', 'U Smyšleného sadu'],
    villagePrefixes: splitWords('Horní Dolní Malá Velká Stará Nová Tichá Slunná Lesní Luční Zadní Přední'),
    villageSuffixes: splitWords(
      'Jeřabinka Meduňka Šípková Kalinová Vřesovka Jetelná Skřivánka Rosnička Lísková Trnková Borůvka ' +
        'Pomněnka Sasanka Jitrocelka Mátová Ostružinka Konvalinka Chrpová Bezinka Šalvějka',
    ),
    hours: ['Po–Pá 7:00–15:30', 'Po–Pá 8:00–17:00', 'Denně 7:00–20:00', 'Po a St 9:00–17:00'],
  },
  SK: {
    namePrefixes: {
      respite: ['Odľahčovacia služba', 'Centrum'],
      personal_assistance: ['Asistencia', 'Agentúra'],
      home_care: ['Opatrovateľská služba', 'Opatrovanie'],
      day_centre: ['Stacionár', 'Denný stacionár'],
      carer_counselling: ['Poradňa'],
      support_group: ['Klub opatrujúcich'],
      home_hospice: ['Domáci hospic', 'Mobilný hospic'],
      aid_rental: ['Požičovňa pomôcok'],
      home_health: ['ADOS', 'Sestry'],
      senior_home: ['Domov', 'Dom seniorov'],
      special_regime_home: ['Dom', 'Špecializované zariadenie'],
    },
    nameSuffixes: splitWords(
      'Javor Breza Jaseň Hrab Limba Kalina Šípka Medovka Šalvia Harmanček Nezábudka Prvosienka Margaréta ' +
        'Ďatelina Vres Škovránok Lastovička Sýkorka Studnička Lávka Lampáš Lúč Rosa Čistinka Zátišie Úsvit Vánok',
    ),
    legalForms: ['n. o.', 'o. z.', 's. r. o.'],
    streets: ['Ukážková', 'Vymyslená', 'Príkladná', 'Ukážkové námestie', 'Pri Vymyslenom sade'],
    villagePrefixes: splitWords('Horná Dolná Malá Veľká Stará Nová Tichá Slnečná Lesná Lúčna Vyšná Nižná'),
    villageSuffixes: splitWords(
      'Jarabinka Medovka Šípková Kalinová Vresovka Ďatelinka Škovránka Rosnička Liesková Trnková Čučoriedka ' +
        'Nezábudka Veternica Skorocelka Mätová Černicová Konvalinka Nevädzová Bazová Šalviová',
    ),
    hours: ['Po–Pi 7:00–15:30', 'Po–Pi 8:00–17:00', 'Denne 7:00–20:00', 'Po a St 9:00–17:00'],
  },
};

function splitWords(text: string): string[] {
  return text.split(' ');
}
