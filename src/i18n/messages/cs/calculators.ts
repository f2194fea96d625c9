export const calculators = {
  names: {
    allowance: { CZ: 'Příspěvek na péči', SK: 'Příspěvek při odkázanosti' },
    'leave-income': { CZ: 'Ošetřovné', SK: 'Ošetřovné' },
    'home-cost': { CZ: 'Cena domova', SK: 'Cena zařízení' },
  },
  hints: {
    allowance: 'Odhad výše',
    'leave-income': 'Kolik dostanete místo mzdy',
    'home-cost': 'Kolik se platí a co zůstane',
  },
  estimate: 'Odhad',
  monthlyAmount: '{{amount}} měsíčně',
  degree: '{{numeral}}.\u00a0stupeň',
  missingInput: 'Doplňte údaje',
  invalidInput: 'Opravte údaj',
  closeKeyboard: 'Hotovo',
  breakdown: 'Jak jsme počítali',
  nextStep: 'Co dál',
  subtitle: '{{name}} · sazby k {{date}}',
  disclaimer: 'Jde jen o odhad. Nic z toho, co zadáte, se neukládá.',
  outdatedRates: {
    title: 'Sazby už nemusí platit',
    message:
      'Počítáme se sazbami k {{date}} a ty se mezitím mohly změnit. Aktualizujte aplikaci a částku si ověřte.',
  },
  amount: {
    unusual: 'Částka {{amount}} je tu neobvyklá. Zkontrolujte ji.',
    errors: {
      malformed: 'Napište částku číslicemi, třeba 1 250 nebo 750,50.',
      ambiguous: 'Tisíce neoddělujte čárkou. Napište třeba 1 250 nebo 750,50.',
      negative: 'Částka nemůže být záporná.',
      too_large: 'Částka je příliš vysoká. Zkontrolujte ji.',
      other_currency: 'Zadejte částku v {{currency}}.',
    },
  },
  czechAllowance: {
    title: 'Co váš blízký nezvládne bez pomoci?',
    recipient: 'Věk blízkého',
    recipients: { adult: 'Dospělý', child: 'Dítě do 18 let' },
    instructions: {
      adult:
        'Označte každou oblast, kde aspoň při jedné činnosti dlouhodobě potřebuje každodenní pomoc nebo dohled.',
      child: 'U dítěte od 1 roku označte jen to, v čem potřebuje výrazně víc péče než zdraví vrstevníci.',
    },
    needs: {
      mobility: { title: 'Pohyb', subtitle: 'Vstát, ujít 200 metrů, vyjít schody' },
      orientation: { title: 'Orientace', subtitle: 'Vidět, slyšet, poznat lidi, místo a čas' },
      communication: { title: 'Dorozumění', subtitle: 'Mluvit, rozumět, psát, telefonovat' },
      eating: { title: 'Stravování', subtitle: 'Naporcovat si jídlo, najíst se, napít se' },
      dressing: { title: 'Oblékání a obouvání', subtitle: 'Vybrat si oblečení a obléct se' },
      hygiene: { title: 'Hygiena', subtitle: 'Umýt se, učesat, vyčistit si zuby' },
      toilet: { title: 'Toaleta', subtitle: 'Dojít včas na záchod, očistit se' },
      health: { title: 'Péče o zdraví', subtitle: 'Brát léky, cvičit, přivolat si pomoc' },
      activities: { title: 'Osobní aktivity', subtitle: 'Naplánovat si den, stýkat se s lidmi' },
      household: { title: 'Péče o domácnost', subtitle: 'Nakoupit, uvařit, hospodařit s penězi' },
    },
    circumstances: 'Další okolnosti',
    residential: {
      title: 'Žije v pobytové službě',
      subtitle:
        'Domov, chráněné bydlení nebo sociální lůžko. Odlehčovací pobyt ani týdenní stacionář se nepočítá.',
    },
    terminal: {
      title: 'Je v terminálním stavu',
      subtitle: 'Závěr života při nevyléčitelné nemoci, potvrzený odborným lékařem.',
    },
    needCount: '{{needCount}} z {{totalCount}} potřeb',
    terminalState: 'terminální stav',
    summary: 'Odhad: {{degree}} ({{reason}})',
    summaryWithoutDegree: 'Označeno: {{needs}}',
    threshold: 'Odhad až od {{minCount}} potřeb',
    needsRow: 'Bez pomoci nezvládne',
    degreeRow: 'Odhadovaný stupeň závislosti',
    amountRow: 'Příspěvek měsíčně',
    belowThresholdNote:
      'První stupeň se přiznává od {{minCount}} nezvládaných potřeb. Rodiny svou pomoc často podcení: počítá se i to, že blízký sám nepozná, co je třeba udělat. Požádat můžete i tak.',
    decisionNote: 'Příspěvek patří blízkému a nezávisí na příjmu. O stupni rozhodne Úřad práce.',
    residentialNote: 'V pobytové službě je příspěvek ve IV. stupni nižší než doma.',
    terminalNote:
      'V terminálním stavu náleží III. stupeň na 12 měsíců bez posuzování. Potvrzení vydá zdarma ošetřující specialista, ne praktický lékař. Vyšší stupeň už posouzení vyžaduje.',
    lowIncomeNote:
      'Rodina s nízkým příjmem může požádat o zvýšení o {{amount}} měsíčně. V odhadu zahrnuté není.',
    nextStep: 'Žádost podejte na Úřadu práce ještě tento měsíc. Za dřívější měsíce se příspěvek nedoplácí.',
  },
  slovakAllowance: {
    title: 'Jaký stupeň odkázanosti má váš blízký?',
    scale: 'Stupnice v posudku',
    scales: { new: 'Nová stupnice', old: 'Stará stupnice' },
    scaleHints: {
      new: 'Stupně I až V má integrovaný posudek z úřadu práce, vydávaný od září 2025. U staršího posudku zvolte starou stupnici.',
      old: 'Stupně I až VI mají posudky podle pravidel platných do konce srpna 2025.',
    },
    newDegree: 'Podle nové stupnice {{degree}}',
    selectDegree: 'Vyberte stupeň',
    askOffice: 'Zeptejte se na úřadu práce',
    care: 'Kdo se stará',
    informalCarer: {
      title: 'Pečuje rodina nebo někdo blízký',
      subtitle: 'Úřadu se nahlásí jako neformální pečující.',
    },
    dependentChild: {
      title: 'Jde o nezaopatřené dítě',
      subtitle: 'Od 3 let, pokud se na ně nevyplácí rodičovský příspěvek ani příspěvek na péči o dítě.',
    },
    secondCarer: {
      title: 'Než nahlásíte druhého pečujícího',
      message:
        'Stát platí důchodové a zdravotní pojištění jen za jediného pečujícího. Po nahlášení druhého o pojištění z důvodu péče přijdou oba.',
    },
    serviceCost: 'Platby za služby měsíčně',
    serviceCostHint: 'Třeba pečovatelka nebo denní stacionář. Dlouhodobý pobyt v zařízení se nepočítá.',
    summary: 'Odhad: nový {{degree}}',
    serviceLimit: 'Na služby až {{amount}}',
    fixedPartRow: 'Na odměnu pečujícího',
    reimbursementRow: 'Proplacené služby, nejvýše {{amount}}',
    amountRow: 'Příspěvek měsíčně',
    uncoveredRow: 'Za služby zbývá doplatit',
    noEquivalentNote:
      'Starý I. stupeň nemá v nové stupnici obdobu, proto částku neodhadneme. Pokud blízký potřebuje pomoc, požádejte o nové posouzení.',
    informalCareNote:
      'Na péči rodiny se přispívá ve IV. a V. stupni nové stupnice. V nižších stupních úřad proplácí služby. Pokud se stav zhoršil, požádejte o nové posouzení.',
    carryOverNote: 'Nevyčerpaná část se přenáší do dalších měsíců. V odhadu zahrnutá není.',
    reimbursementNote:
      'Příspěvek patří blízkému a rozhoduje o něm úřad práce. Služby proplácí podle dokladů o zaplacení. Poskytovatele se zeptejte, zda lze příspěvek použít i u něj.',
    nextStep:
      'Žádost podejte na úřadu práce ještě tento měsíc, i když blízký posudek zatím nemá. Pokud už dostáváte dřívější příspěvek pro pečující, řízení zahájí úřad sám.',
  },
  leaveIncome: {
    title: 'Kolik dostanete, když zůstanete doma?',
    payPeriod: 'Období mzdy',
    payPeriods: { month: 'Za měsíc', year: 'Za rok' },
    grossPay: { month: 'Vaše hrubá mzda za měsíc', year: 'Vaše hrubá mzda za rok' },
    grossPayHints: {
      month: {
        CZ: 'Průměr za posledních 12 měsíců, před zdaněním.',
        SK: 'Průměr za minulý kalendářní rok, před zdaněním.',
      },
      year: {
        CZ: 'Součet za posledních 12 měsíců, před zdaněním.',
        SK: 'Součet za minulý kalendářní rok, před zdaněním.',
      },
    },
    leaveType: 'Druh ošetřovného',
    leaveTypes: {
      short_term: { title: 'Krátkodobé', subtitle: 'Při náhlé nemoci nebo úrazu, až {{maxDayCount}} dní' },
      lone_parent: {
        title: 'Pro samoživitele',
        subtitle:
          'S dítětem do 16 let, které ještě nedokončilo povinnou školní docházku, až {{maxDayCount}} dní',
      },
      long_term: {
        title: 'Dlouhodobé',
        subtitle: 'Po pobytu v nemocnici nebo v závěru života, až {{maxDayCount}} dní',
      },
    },
    dayCount: 'Počet dní',
    dayCountHint: 'Počítají se i víkendy a svátky.',
    dayCountError: 'Zadejte celé číslo od 1 do {{maxDayCount}}.',
    summary_one: 'Odhad za {{count}} den',
    summary_few: 'Odhad za {{count}} dny',
    summary_other: 'Odhad za {{count}} dní',
    dailyBaseRow: 'Hrubá mzda na jeden den',
    countedBaseRow: 'Započítaná mzda na den',
    dailyBenefitRow: 'Dávka na den, {{percent}} z toho',
    shareRow: 'Z toho dostanete',
    totalRow_one: 'Celkem za {{count}} den',
    totalRow_few: 'Celkem za {{count}} dny',
    totalRow_other: 'Celkem za {{count}} dní',
    methodNotes: {
      CZ: 'Započítává se jen část mzdy a vyšší mzdy se krátí víc. Přesnou částku určí správa sociálního zabezpečení.',
      SK: 'Součet se zaokrouhluje nahoru na deset centů. Přesnou částku určí Sociální pojišťovna.',
    },
    cappedNote: 'Mzda dosáhla zákonného stropu, takže dávka už vyšší nebude.',
    insuranceNote:
      'Počítáme s nemocenským pojištěním po celý rok. Při podnikání, práci na dohodu nebo po delší nemoci se může výsledek lišit.',
    nextStep: {
      CZ: 'Požádejte lékaře o potvrzení a dejte vědět zaměstnavateli. Navazuje-li dlouhodobé ošetřovné na pobyt v nemocnici, požádejte tam o potvrzení nejpozději do 8 dnů po propuštění.',
      SK: 'Požádejte lékaře o potvrzení a dejte vědět zaměstnavateli. Navazuje-li dlouhodobé ošetřovné na pobyt v nemocnici, musí ho tamní lékař potvrdit nejpozději v den propuštění.',
    },
  },
  homeCost: {
    titles: { CZ: 'Bude důchod na domov stačit?', SK: 'Bude důchod na zařízení stačit?' },
    monthlyPrice: 'Cena za měsíc',
    income: 'Čistý příjem blízkého za měsíc',
    summary: 'Z příjmu zaplatí asi {{amount}}',
    balance: { uncoveredAmount: 'Chybí {{amount}}', remainingIncome: 'Zůstane {{amount}}' },
    chartPrice: 'Cena {{amount}}',
    chartIncome: 'Příjem {{amount}}',
    parts: {
      payment: 'Zaplatí ze svého příjmu',
      remainingIncome: 'Zůstane mu',
      uncoveredAmount: 'Do plné ceny chybí',
    },
    coveredNote: 'Příjem na celou cenu stačí.',
    extrasNote: 'Léky, drogerie a volitelné služby se platí zvlášť.',
    nextStep:
      'Vyžádejte si platný ceník a písemný výpočet úhrady. O případném doplácení se v rodině domluvte před podpisem smlouvy.',
  },
  czechHomeCost: {
    pricePeriod: 'Cena v ceníku',
    pricePeriods: { day: 'Za den', month: 'Za měsíc' },
    accommodation: 'Ubytování za den',
    meals: 'Strava za den',
    priceHint: 'Ubytování a strava podle ceníku domova, bez péče.',
    longMonth: 'Počítat měsíc s 31 dny',
    longMonthHint: 'Jinak počítáme 30 dní.',
    incomeHint: 'Obvykle důchod. Příspěvek na péči nepřičítejte.',
    degree: 'Stupeň příspěvku na péči',
    noDegree: 'Žádný',
    allowanceRow: 'Za péči domov dostane navíc celý příspěvek',
    noAllowanceNote: 'Pokud blízký získá příspěvek na péči, náleží celý domovu jako úhrada za péči.',
    protectionNote:
      'V domově pro seniory i v domově se zvláštním režimem musí blízkému zůstat aspoň {{percent}} příjmu, pokud příjem doloží.',
    topUpNote:
      'Chybějící část doplácí rodina jen po dohodě, zákon o sociálních službách jí to neukládá. Obecná vyživovací povinnost k rodičům je samostatná otázka.',
    priceCapNote: 'Cenu neporovnáváme se zákonným stropem, protože stropy pro rok 2027 nemáme ověřené.',
  },
  slovakHomeCost: {
    priceHint: 'Celoroční pobyt se stravou podle ceníku zařízení.',
    incomeHint: 'Obvykle důchod. Příspěvek při odkázanosti na dlouhodobý pobyt použít nelze.',
    circumstances: 'Platí něco z toho?',
    married: { title: 'Blízký žije v manželství', subtitle: 'Příjmy manželů se posuzují společně.' },
    commercial: {
      title: 'Zařízení je komerční',
      subtitle: 'Podniká pro zisk, nebo je soukromé a nedostává veřejné peníze.',
    },
    property: {
      title: 'Blízký má majetek nebo úspory',
      subtitle:
        'Majetek nad {{propertyLimit}}, úspory nad {{savingsLimit}} nebo nemovitost prodaná v předchozích 5 kalendářních letech. Nepočítá se byt, kde žije manžel či manželka, děti nebo rodiče.',
    },
    childIncome: 'Čistý příjem dospělého dítěte za měsíc',
    childIncomeHint: 'Nepovinné. Odhadneme, kolik by nejvýše doplácelo.',
    askProvider: 'O výpočet požádejte zařízení',
    childPaymentRow: 'Z toho dítě doplatí nejvýše',
    debtRow: 'Zůstane jako dluh blízkého',
    marriedNote:
      'U manželů se příjmy sčítají a dělí počtem osob a zákon chrání i příjem toho, kdo zůstává doma. S tím náš odhad nepočítá.',
    protectionNote:
      'Z příjmu je chráněno {{amount}} měsíčně. Neplatí to, pokud blízký hradí plné náklady nebo prohlásí, že má dost prostředků. Přihlíží se i k nemovitosti darované v předchozích 5 kalendářních letech.',
    unprotectedNote:
      'V tomto případě zákon žádný zůstatek příjmu nezaručuje. Počítejte s celou cenou, i z úspor nebo majetku, a zeptejte se, kdo by doplácel zbytek.',
    childDutyNote:
      'Chybějící část přechází ze zákona na dospělé děti, které se dokážou samy živit, a po nich na rodiče. Rozhoduje o tom obec nebo kraj.',
    onlyChildNote:
      'Počítáme s jediným dítětem, které žije samo a nemá započítaný majetek. Z příjmu má chráněno {{amount}}. Jak si částku rozdělí sourozenci, zákon přesně neurčuje.',
  },
} as const;
