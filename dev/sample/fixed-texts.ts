import type { CountryCode } from '@/domain/country';
import type { Provider } from '@/domain/provider';

import type { FixedProviderKey } from './sample-ids';

type ProviderTexts = Pick<Provider, 'name'> & Partial<Provider>;

export const FIXED_TEXTS: Record<CountryCode, Record<FixedProviderKey, ProviderTexts>> = {
  CZ: {
    complete: {
      name: 'Centrum Lípa',
      organisation: 'Spolek Lípa, z. s.',
      officialType: 'odlehčovací služby',
      helpsWith: 'Postará se o vašeho blízkého, když si potřebujete odpočinout nebo něco zařídit.',
      hours: 'Po–Pá 7:00–17:00',
    },
    'many-phones': {
      name: 'Domov U Tří bříz',
      hours: 'Nepřetržitě',
      otherEmails: ['socialni.pracovnice.odlehcovaci.sluzby@briz.example'],
    },
    children: { name: 'Chaloupka Sedmikráska' },
    'no-phone': { name: 'Sousedská výpomoc Jitřenka' },
    'no-contact': { name: 'Obec Ukázková Lhota' },
    'many-sites': { name: 'Pečovatelky Polabská vrba', hours: 'Denně 6:30–20:00' },
    'long-name': {
      name: 'Středisko sociálních a ošetřovatelských služeb pro seniory a osoby se zdravotním postižením Pod Rozkvetlou jabloní Kolín',
    },
    stale: { name: 'Pomůcky Habr' },
    ending: { name: 'Asistence Vlaštovka' },
    'same-name-1': { name: 'Péče doma Kalina' },
    'same-name-2': { name: 'Péče doma Kalina' },
    'same-name-3': { name: 'Péče doma Kalina' },
    counselling: {
      name: 'Poradna Lucerna',
      summary: 'Pomůže se žádostí o příspěvek na péči',
      hours: 'Po a St 9:00–17:00',
    },
    'support-group': { name: 'Klub pečujících Meduňka', summary: 'Setkání každé první úterý v měsíci' },
    'aid-rental': { name: 'Půjčovna Lávka', summary: 'Polohovací lůžka, vozíky a chodítka i s dovozem' },
    'home-health': { name: 'Sestry Heřmánek', hours: 'Denně 7:00–19:00' },
    'home-1': {
      name: 'Domov Na Výsluní',
      organisation: 'Výsluní, z. ú.',
      officialType: 'domovy pro seniory',
      targetGroup: 'Senioři od 65 let, kteří potřebují pravidelnou pomoc',
      waitingNote: 'Na místo se obvykle čeká 6 až 12 měsíců. Žádost lze poslat poštou.',
    },
    'home-2': { name: 'Domov U Tří bříz' },
    'home-3': { name: 'Dům Jeřabina' },
    'dementia-home-1': { name: 'Dům Pomněnka' },
    'dementia-home-2': { name: 'Rezidence Tichý sad' },
  },
  SK: {
    complete: {
      name: 'Centrum Gaštan',
      organisation: 'Gaštan, n. o.',
      officialType: 'odľahčovacia služba',
      helpsWith: 'Postará sa o vášho blízkeho, keď si potrebujete oddýchnuť alebo niečo vybaviť.',
      hours: 'Po–Pi 7:00–17:00',
    },
    'many-phones': {
      name: 'Domov Pri Troch brezách',
      hours: 'Nepretržite',
      otherEmails: ['socialna.pracovnicka.odlahcovacej.sluzby@brezach.example'],
    },
    children: { name: 'Chalúpka Sedmokráska' },
    'no-phone': { name: 'Susedská výpomoc Zornička' },
    'no-contact': { name: 'Obec Ukážková Lehota' },
    'many-sites': { name: 'Opatrovateľky Šarišská vŕba', hours: 'Denne 6:30–20:00' },
    'long-name': {
      name: 'Stredisko sociálnych a ošetrovateľských služieb pre seniorov a osoby so zdravotným postihnutím Pod Starou jabloňou Šariš',
    },
    stale: { name: 'Pomôcky Hrab' },
    ending: { name: 'Asistencia Lastovička' },
    'same-name-1': { name: 'Opatrovanie Kalina' },
    'same-name-2': { name: 'Opatrovanie Kalina' },
    'same-name-3': { name: 'Opatrovanie Kalina' },
    counselling: {
      name: 'Poradňa Lampáš',
      summary: 'Pomôže so žiadosťou o príspevok',
      hours: 'Po a St 9:00–17:00',
    },
    'support-group': { name: 'Klub opatrujúcich Medovka', summary: 'Stretnutie každý prvý utorok v mesiaci' },
    'aid-rental': { name: 'Požičovňa Lávka', summary: 'Polohovacie postele, vozíky a chodúľky aj s dovozom' },
    'home-health': { name: 'Sestry Harmanček', hours: 'Denne 7:00–19:00' },
    'home-1': {
      name: 'Domov Na Výslní',
      organisation: 'Výslnie, n. o.',
      officialType: 'zariadenie pre seniorov',
      targetGroup: 'Seniori, ktorí potrebujú pravidelnú pomoc',
      waitingNote: 'Na miesto sa zvyčajne čaká 6 až 12 mesiacov. Žiadosť možno poslať poštou.',
    },
    'home-2': { name: 'Domov Pri Troch brezách' },
    'home-3': { name: 'Dom Jarabina' },
    'dementia-home-1': { name: 'Dom Nezábudka' },
    'dementia-home-2': { name: 'Rezidencia Tichý sad' },
  },
};
