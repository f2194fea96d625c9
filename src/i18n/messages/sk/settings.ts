import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const settings: Translation<typeof cs.settings> = {
  title: 'Nastavenia',
  country: 'Krajina',
  countryHint:
    'Podľa krajiny sa riadia služby, sprievodca aj linky pomoci. Uložené služby a poznámky vám zostanú.',
  district: 'Okres',
  language: 'Jazyk',
  languageName: 'Slovenčina',
  languageHint: 'Články a údaje o službách zostávajú v jazyku svojej krajiny.',
  textSize: { title: 'Veľkosť písma', regular: 'Bežné', larger: 'Väčšie', largest: 'Najväčšie' },
  userDataTitle: 'Vaše údaje',
  appVersion: 'Opora, verzia {{version}}',
  deletion: {
    action: 'Vymazať všetky moje údaje',
    confirm: 'Vymazať všetko',
    confirmation: {
      title: 'Vymazať všetky vaše údaje?',
      message:
        'Z telefónu zmiznú uložené služby, poznámky, záznamy o žiadostiach a hovoroch, odškrtnuté úlohy, výsledok testu aj nastavenia. Nebude sa to dať vrátiť.',
    },
    failure: {
      title: 'Nepodarilo sa vymazať všetko',
      message: 'Niektoré údaje v telefóne zostali. Skúste to znova, prípadne reštartujte telefón.',
    },
  },
  privacy: {
    title: 'Vaše súkromie',
    headline: 'Nič neopúšťa váš telefón',
    summary: 'Žiadny účet, poloha ani sledovanie.',
    sections: {
      collection: {
        title: 'Nič o vás nezbierame',
        text: 'Opora je zadarmo, bez reklám a bez účtu. Nezisťuje polohu, nesleduje, čo v nej robíte, a nežiada o žiadne povolenia. Sama sa nepripája na internet.',
      },
      storage: {
        title: 'Čo zostáva v telefóne',
        text: 'Nastavenia, uložené služby, poznámky, záznamy o žiadostiach a hovoroch, odškrtnuté úlohy a výsledok testu, ak si ho ponecháte. Chráni ich zámka vášho telefónu. Odpovede v teste ani údaje v kalkulačkách sa neukladajú.',
      },
      sharing: {
        title: 'Zdieľanie je len na vás',
        text: 'Údaje opustia telefón, len keď ich zdieľate, tlačíte alebo odošlete zálohu. Záloha obsahuje aj poznámky a nie je chránená heslom.',
      },
      otherApps: {
        title: 'Volanie, web a mapa',
        text: 'Ťuknutím odovzdáte číslo, odkaz alebo adresu inej aplikácii. Články číta nahlas hlasová služba telefónu. Tieto aplikácie majú vlastné pravidlá súkromia.',
      },
      cloud: {
        title: 'Bez automatickej zálohy',
        text: 'Vaše údaje sa nezálohujú na internet, takže ich po strate telefónu nevieme obnoviť. Zálohu si vytvoríte v Nastaveniach voľbou „Preniesť do nového telefónu“.',
      },
      deletion: {
        title: 'Ako všetko vymazať',
        text: 'V Nastaveniach zvoľte „Vymazať všetky moje údaje“ alebo aplikáciu odinštalujte. Odoslané zálohy a správy treba vymazať zvlášť.',
      },
    },
  },
  dataSources: {
    title: 'Zdroje údajov',
    version: 'Verzia {{version}} · údaje k {{date}}',
    introduction: 'Adresár sa obnovuje s aktualizáciou aplikácie. Dôležité údaje si overte u poskytovateľa.',
    directoryTitle: 'Adresár služieb',
    publisher: 'Vydáva: {{publisher}}',
    dataDate: 'Údaje k {{date}}',
    licence: 'Licencia: {{licence}}',
    unknownLicence: 'Licencia nie je uvedená',
    modifications: 'Údaje sme vybrali, zlúčili a zjednotili ich zápis. Vydavatelia za Oporu nezodpovedajú.',
    coverage: {
      title: 'Čo adresár pokrýva',
      explanation:
        'Počty platia pre celú krajinu. Úplný zoznam obsahuje všetko, čo k dátumu údajov uvádzal register.',
      complete: 'Úplný zoznam',
      partial: 'Môže ich byť viac',
      missing: 'Zatiaľ nemáme',
    },
    guides: {
      title: 'Sprievodca a kalkulačky',
      reviewTitle: 'Bez právnej a lekárskej kontroly',
      reviewMessage:
        'Texty ani výpočty nekontroloval právnik ani lekár a nenahrádzajú ich radu. Pri každom článku nájdete dátum a oficiálne zdroje.',
    },
    credits: {
      title: 'Ďalšie zdroje',
      municipalities: 'Obce a PSČ',
      fonts: 'Písma',
      icons: 'Ikony',
      licenceText: 'Znenie licencie CC BY 4.0',
    },
  },
  backup: {
    title: 'Preniesť do nového telefónu',
    subtitle: 'Uložené služby, poznámky, odškrtnuté úlohy aj výsledok testu prenesiete jedným súborom.',
    firstRunTitle: 'Načítať údaje zo starého telefónu',
    oldPhone: 'V starom telefóne',
    newPhone: 'V novom telefóne',
    exportSteps: [
      'Ťuknite na „Odoslať zálohu“.',
      'Pošlite si súbor, napríklad e-mailom, alebo ho uložte tam, kam sa dostanete aj z nového telefónu.',
    ],
    importSteps: [
      'Uložte si súbor do telefónu, napríklad z prílohy e-mailu.',
      'Nainštalujte Oporu a zvoľte „{{linkLabel}}“. Ak ju už používate, pokračujte tu.',
      'Vyberte súbor, ktorého názov sa začína „opora-zaloha“.',
    ],
    firstRunSteps: [
      'V starom telefóne otvorte v Opore Nastavenia a zvoľte „Preniesť do nového telefónu“.',
      'Pošlite si zálohu, napríklad e-mailom, a uložte ju do tohto telefónu.',
      'Vyberte súbor, ktorého názov sa začína „opora-zaloha“.',
    ],
    notesWarning: 'Súbor obsahuje aj vaše poznámky a nemá heslo. Prečíta si ich každý, komu ho pošlete.',
    export: 'Odoslať zálohu',
    exportResults: {
      shared: {
        title: 'Skontrolujte, či súbor prišiel',
        message: 'Údaje v tomto telefóne nemažte, kým ich neuvidíte v novom.',
      },
      failed: {
        title: 'Zálohu sa nepodarilo odoslať',
        message: 'Vaše údaje zostávajú v telefóne. Skontrolujte voľné miesto a skúste to znova.',
      },
    },
    pickFile: 'Vybrať súbor so zálohou',
    pickFileAgain: 'Vybrať súbor znova',
    showInstructions: 'Späť na návod',
    importHint: 'Najprv uvidíte, čo pribudne. Nič sa nevymaže.',
    unchanged: 'V telefóne sa nič nezmenilo.',
    errors: {
      not_a_backup: {
        title: 'Toto nie je záloha Opory',
        message: 'Hľadajte súbor, ktorého názov sa začína „opora-zaloha“.',
      },
      damaged: {
        title: 'Záloha je poškodená',
        message: 'Súbor sa možno nepreniesol celý. Odošlite zálohu zo starého telefónu znova.',
      },
      newer_version: {
        title: 'Záloha je z novšej verzie Opory',
        message: 'Aktualizujte aplikáciu v tomto telefóne a vyberte súbor znova.',
      },
      oversized: {
        title: 'Súbor je príliš veľký',
        message: 'Zrejme to nie je záloha Opory. Jej názov sa začína „opora-zaloha“.',
      },
      read_failed: {
        title: 'Súbor sa nepodarilo otvoriť',
        message: 'Uložte ho najprv priamo do telefónu a potom ho vyberte znova.',
      },
    },
    preview: {
      title: 'Čo sa načíta',
      subtitle: 'Záloha z {{date}}. Z telefónu sa nič nevymaže.',
      added: 'Pribudne do uložených ({{total}})',
      merged: 'Doplní sa ({{total}})',
      mergedHint:
        'Poznámka v tomto telefóne zostane. Ak je v zálohe iná, nájdete ju medzi záznamami hovorov. Pri stave žiadosti platí novší záznam.',
      remaining_one: 'a {{count}} ďalšia',
      remaining_few: 'a {{count}} ďalšie',
      remaining_other: 'a {{count}} ďalších',
      otherTitle: 'Prenesie sa',
      checkedItems_one: '{{count}} odškrtnutá úloha',
      checkedItems_few: '{{count}} odškrtnuté úlohy',
      checkedItems_other: '{{count}} odškrtnutých úloh',
      keptResult: 'Výsledok testu',
      newerKeptResult: 'Novší výsledok testu namiesto doterajšieho',
      settings: 'Krajina, okres, jazyk a veľkosť písma',
      unchanged: 'Uložené služby, ktoré tu už máte bez zmeny: {{total}}',
      confirm: 'Načítať zálohu',
    },
    outcomes: {
      saving: { title: 'Ukladáme zálohu', message: 'Nechajte, prosím, aplikáciu otvorenú.' },
      saved: {
        title: 'Záloha je načítaná',
        message: 'Vaše údaje sú teraz aj v tomto telefóne. Prejdite si ich skôr, ako ich v starom vymažete.',
      },
      failed: {
        title: 'Záloha zatiaľ nie je uložená',
        message: 'Uvoľnite miesto v telefóne a ťuknite dole na „Skúsiť znova“. Súbor so zálohou si nechajte.',
      },
      unchanged: { title: 'V zálohe nie je nič nové', message: 'Všetko z nej už v tomto telefóne máte.' },
    },
    continue: 'Pokračovať',
    showSaved: 'Zobraziť uložené',
  },
};
