export const shell = {
  tabs: { index: 'Domů', guides: 'Průvodce', saved: 'Uložené', settings: 'Nastavení' },
  callAmbulance: 'Záchranná služba {{phone}}',
  renderError: {
    title: 'Něco se nepovedlo',
    message: 'Tuto obrazovku se nepodařilo zobrazit. Vaše uložené služby a poznámky zůstávají v telefonu.',
  },
  read_failed: {
    title: 'Vaše data se nepodařilo načíst',
    message: 'Nic jsme nesmazali ani nepřepsali. Zkuste to znovu, případně restartujte telefon.',
  },
  newer_version: {
    title: 'Aktualizujte prosím aplikaci',
    message: 'Vaše data uložila novější verze Opory. Zůstávají beze změny a po aktualizaci se znovu otevřou.',
  },
  corruption: {
    title: 'Část dat byla poškozená',
    message:
      'Některý uložený záznam nešel přečíst. Všechno ostatní zůstalo. Zkontrolujte prosím uložené služby a nastavení.',
  },
  removed: 'Odebráno z uložených',
  undo: 'Vrátit',
  writeFailed: 'Změny se neuložily. Uvolněte místo v telefonu.',
  callNotPlaced: 'Hovor se neuskutečnil',
  unavailable: {
    call: 'Volání není na tomto zařízení dostupné',
    email: 'E-mail se nepodařilo otevřít',
    web: 'Stránku se nepodařilo otevřít',
    map: 'Mapu se nepodařilo otevřít',
    share: 'Sdílení se nepodařilo otevřít',
  },
  copied: {
    call: 'Číslo jsme zkopírovali. Vytočit ho můžete i z jiného telefonu.',
    email: 'Adresu jsme zkopírovali. Vložte ji do své pošty.',
    web: 'Odkaz jsme zkopírovali. Vložte ho do prohlížeče.',
    map: 'Adresu jsme zkopírovali. Vložte ji do své mapy.',
    share: 'Text jsme zkopírovali. Vložte ho do zprávy nebo e-mailu.',
  },
  copyFailed: 'Kopírování se nezdařilo. Údaj si prosím opište.',
} as const;
