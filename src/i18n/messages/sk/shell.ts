import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const shell: Translation<typeof cs.shell> = {
  tabs: { index: 'Domov', guides: 'Sprievodca', saved: 'Uložené', settings: 'Nastavenia' },
  callAmbulance: 'Záchranná služba {{phone}}',
  renderError: {
    title: 'Niečo sa nepodarilo',
    message: 'Túto obrazovku sa nepodarilo zobraziť. Vaše uložené služby a poznámky zostávajú v telefóne.',
  },
  read_failed: {
    title: 'Vaše údaje sa nepodarilo načítať',
    message: 'Nič sme nevymazali ani neprepísali. Skúste to znova, prípadne reštartujte telefón.',
  },
  newer_version: {
    title: 'Aktualizujte, prosím, aplikáciu',
    message:
      'Vaše údaje uložila novšia verzia Opory. Zostávajú bez zmeny a po aktualizácii sa znova otvoria.',
  },
  corruption: {
    title: 'Časť údajov bola poškodená',
    message:
      'Niektorý uložený záznam sa nedal prečítať. Všetko ostatné zostalo. Skontrolujte, prosím, uložené služby a nastavenia.',
  },
  removed: 'Odobraté z uložených',
  undo: 'Vrátiť',
  writeFailed: 'Zmeny sa neuložili. Uvoľnite miesto v telefóne.',
  callNotPlaced: 'Hovor sa neuskutočnil',
  unavailable: {
    call: 'Volanie nie je na tomto zariadení dostupné',
    email: 'E-mail sa nepodarilo otvoriť',
    web: 'Stránku sa nepodarilo otvoriť',
    map: 'Mapu sa nepodarilo otvoriť',
    share: 'Zdieľanie sa nepodarilo otvoriť',
  },
  copied: {
    call: 'Číslo sme skopírovali. Vytočiť ho môžete aj z iného telefónu.',
    email: 'Adresu sme skopírovali. Vložte ju do svojej pošty.',
    web: 'Odkaz sme skopírovali. Vložte ho do prehliadača.',
    map: 'Adresu sme skopírovali. Vložte ju do svojej mapy.',
    share: 'Text sme skopírovali. Vložte ho do správy alebo e-mailu.',
  },
  copyFailed: 'Kopírovanie sa nepodarilo. Údaj si, prosím, odpíšte.',
};
