export const settings = {
  title: 'Nastavení',
  country: 'Země',
  countryHint: 'Podle země se řídí služby, průvodce i linky pomoci. Uložené služby a poznámky vám zůstanou.',
  district: 'Okres',
  language: 'Jazyk',
  languageName: 'Čeština',
  languageHint: 'Články a údaje o službách zůstávají v jazyce své země.',
  textSize: { title: 'Velikost písma', regular: 'Běžné', larger: 'Větší', largest: 'Největší' },
  userDataTitle: 'Vaše data',
  appVersion: 'Opora, verze {{version}}',
  deletion: {
    action: 'Smazat všechna moje data',
    confirm: 'Smazat vše',
    confirmation: {
      title: 'Smazat všechna vaše data?',
      message:
        'Z telefonu zmizí uložené služby, poznámky, záznamy o žádostech a hovorech, odškrtnuté úkoly, výsledek testu i nastavení. Nepůjde to vrátit.',
    },
    failure: {
      title: 'Nepodařilo se smazat všechno',
      message: 'Některá data v telefonu zůstala. Zkuste to znovu, případně restartujte telefon.',
    },
  },
  privacy: {
    title: 'Vaše soukromí',
    headline: 'Nic neopouští váš telefon',
    summary: 'Žádný účet, poloha ani sledování.',
    sections: {
      collection: {
        title: 'Nic o vás nesbíráme',
        text: 'Opora je zdarma, bez reklam a bez účtu. Nezjišťuje polohu, nesleduje, co v ní děláte, a nežádá o žádná oprávnění. Sama se nepřipojuje k internetu.',
      },
      storage: {
        title: 'Co zůstává v telefonu',
        text: 'Nastavení, uložené služby, poznámky, záznamy o žádostech a hovorech, odškrtnuté úkoly a výsledek testu, pokud si ho ponecháte. Chrání je zámek vašeho telefonu. Odpovědi v testu ani údaje v kalkulačkách se neukládají.',
      },
      sharing: {
        title: 'Sdílení je jen na vás',
        text: 'Data opustí telefon, jen když je sdílíte, tisknete nebo odešlete zálohu. Záloha obsahuje i poznámky a není chráněná heslem.',
      },
      otherApps: {
        title: 'Volání, web a mapa',
        text: 'Klepnutím předáte číslo, odkaz nebo adresu jiné aplikaci. Články předčítá hlasová služba telefonu. Tyto aplikace mají vlastní pravidla soukromí.',
      },
      cloud: {
        title: 'Bez automatické zálohy',
        text: 'Vaše data se nezálohují na internet, takže je po ztrátě telefonu neumíme obnovit. Zálohu si vytvoříte v Nastavení volbou „Přenést do nového telefonu“.',
      },
      deletion: {
        title: 'Jak všechno smazat',
        text: 'V Nastavení zvolte „Smazat všechna moje data“ nebo aplikaci odinstalujte. Odeslané zálohy a zprávy je potřeba smazat zvlášť.',
      },
    },
  },
  dataSources: {
    title: 'Zdroje dat',
    version: 'Verze {{version}} · údaje k {{date}}',
    introduction: 'Adresář se obnovuje s aktualizací aplikace. Důležité údaje si ověřte u poskytovatele.',
    directoryTitle: 'Adresář služeb',
    publisher: 'Vydává: {{publisher}}',
    dataDate: 'Údaje k {{date}}',
    licence: 'Licence: {{licence}}',
    unknownLicence: 'Licence není uvedena',
    modifications:
      'Údaje jsme vybrali, sloučili a sjednotili jejich zápis. Vydavatelé za Oporu neodpovídají.',
    coverage: {
      title: 'Co adresář pokrývá',
      explanation: 'Počty platí pro celou zemi. Úplný seznam obsahuje vše, co k datu údajů uváděl registr.',
      complete: 'Úplný seznam',
      partial: 'Může jich být víc',
      missing: 'Zatím nemáme',
    },
    guides: {
      title: 'Průvodce a kalkulačky',
      reviewTitle: 'Bez právní a lékařské kontroly',
      reviewMessage:
        'Texty ani výpočty nekontroloval právník ani lékař a nenahrazují jejich radu. U každého článku najdete datum a oficiální zdroje.',
    },
    credits: {
      title: 'Další zdroje',
      municipalities: 'Obce a PSČ',
      fonts: 'Písma',
      icons: 'Ikony',
      licenceText: 'Znění licence CC BY 4.0',
    },
  },
  backup: {
    title: 'Přenést do nového telefonu',
    subtitle: 'Uložené služby, poznámky, odškrtnuté úkoly i výsledek testu přenesete jedním souborem.',
    firstRunTitle: 'Načíst data ze starého telefonu',
    oldPhone: 'Ve starém telefonu',
    newPhone: 'V novém telefonu',
    exportSteps: [
      'Klepněte na „Odeslat zálohu“.',
      'Pošlete si soubor, třeba e-mailem, nebo ho uložte tam, kam se dostanete i z nového telefonu.',
    ],
    importSteps: [
      'Uložte si soubor do telefonu, třeba z přílohy e-mailu.',
      'Nainstalujte Oporu a zvolte „{{linkLabel}}“. Pokud už ji používáte, pokračujte tady.',
      'Vyberte soubor, jehož název začíná „opora-zaloha“.',
    ],
    firstRunSteps: [
      'Ve starém telefonu otevřete v Opoře Nastavení a zvolte „Přenést do nového telefonu“.',
      'Pošlete si zálohu, třeba e-mailem, a uložte ji do tohoto telefonu.',
      'Vyberte soubor, jehož název začíná „opora-zaloha“.',
    ],
    notesWarning: 'Soubor obsahuje i vaše poznámky a nemá heslo. Přečte si je každý, komu ho pošlete.',
    export: 'Odeslat zálohu',
    exportResults: {
      shared: {
        title: 'Zkontrolujte, že soubor dorazil',
        message: 'Data v tomto telefonu nemažte, dokud je neuvidíte v novém.',
      },
      failed: {
        title: 'Zálohu se nepodařilo odeslat',
        message: 'Vaše data zůstávají v telefonu. Zkontrolujte volné místo a zkuste to znovu.',
      },
    },
    pickFile: 'Vybrat soubor se zálohou',
    pickFileAgain: 'Vybrat soubor znovu',
    showInstructions: 'Zpět na návod',
    importHint: 'Nejdřív uvidíte, co přibude. Nic se nesmaže.',
    unchanged: 'V telefonu se nic nezměnilo.',
    errors: {
      not_a_backup: {
        title: 'Tohle není záloha Opory',
        message: 'Hledejte soubor, jehož název začíná „opora-zaloha“.',
      },
      damaged: {
        title: 'Záloha je poškozená',
        message: 'Soubor se možná nepřenesl celý. Odešlete zálohu ze starého telefonu znovu.',
      },
      newer_version: {
        title: 'Záloha je z novější verze Opory',
        message: 'Aktualizujte aplikaci v tomto telefonu a vyberte soubor znovu.',
      },
      oversized: {
        title: 'Soubor je příliš velký',
        message: 'Nejspíš to není záloha Opory. Její název začíná „opora-zaloha“.',
      },
      read_failed: {
        title: 'Soubor se nepodařilo otevřít',
        message: 'Uložte ho nejdřív přímo do telefonu a pak ho vyberte znovu.',
      },
    },
    preview: {
      title: 'Co se načte',
      subtitle: 'Záloha z {{date}}. Z telefonu se nic nesmaže.',
      added: 'Přibude do uložených ({{total}})',
      merged: 'Doplní se ({{total}})',
      mergedHint:
        'Poznámka v tomto telefonu zůstane. Pokud je v záloze jiná, najdete ji mezi záznamy hovorů. U stavu žádosti platí novější záznam.',
      remaining_one: 'a {{count}} další',
      remaining_few: 'a {{count}} další',
      remaining_other: 'a {{count}} dalších',
      otherTitle: 'Přenese se',
      checkedItems_one: '{{count}} odškrtnutý úkol',
      checkedItems_few: '{{count}} odškrtnuté úkoly',
      checkedItems_other: '{{count}} odškrtnutých úkolů',
      keptResult: 'Výsledek testu',
      newerKeptResult: 'Novější výsledek testu místo dosavadního',
      settings: 'Země, okres, jazyk a velikost písma',
      unchanged: 'Uložené služby, které už tu máte beze změny: {{total}}',
      confirm: 'Načíst zálohu',
    },
    outcomes: {
      saving: { title: 'Ukládáme zálohu', message: 'Nechte prosím aplikaci otevřenou.' },
      saved: {
        title: 'Záloha je načtená',
        message: 'Vaše data jsou teď i v tomto telefonu. Projděte si je, než je ve starém smažete.',
      },
      failed: {
        title: 'Záloha zatím není uložená',
        message: 'Uvolněte místo v telefonu a klepněte dole na „Zkusit znovu“. Soubor se zálohou si nechte.',
      },
      unchanged: { title: 'V záloze není nic nového', message: 'Všechno z ní už v tomto telefonu máte.' },
    },
    continue: 'Pokračovat',
    showSaved: 'Zobrazit uložené',
  },
} as const;
