import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const calculators: Translation<typeof cs.calculators> = {
  names: {
    allowance: { CZ: 'Príspevok na starostlivosť', SK: 'Príspevok pri odkázanosti' },
    'leave-income': { CZ: 'Ošetrovné', SK: 'Ošetrovné' },
    'home-cost': { CZ: 'Cena domova', SK: 'Cena zariadenia' },
  },
  hints: {
    allowance: 'Odhad výšky',
    'leave-income': 'Koľko dostanete namiesto mzdy',
    'home-cost': 'Koľko sa platí a čo zostane',
  },
  estimate: 'Odhad',
  monthlyAmount: '{{amount}} mesačne',
  degree: '{{numeral}}.\u00a0stupeň',
  missingInput: 'Doplňte údaje',
  invalidInput: 'Opravte údaj',
  closeKeyboard: 'Hotovo',
  breakdown: 'Ako sme počítali',
  nextStep: 'Čo ďalej',
  subtitle: '{{name}} · sadzby k {{date}}',
  disclaimer: 'Ide len o odhad. Nič z toho, čo zadáte, sa neukladá.',
  outdatedRates: {
    title: 'Sadzby už nemusia platiť',
    message:
      'Počítame so sadzbami k {{date}} a tie sa medzitým mohli zmeniť. Aktualizujte aplikáciu a sumu si overte.',
  },
  amount: {
    unusual: 'Suma {{amount}} je tu nezvyčajná. Skontrolujte ju.',
    errors: {
      malformed: 'Napíšte sumu číslicami, napríklad 1 250 alebo 750,50.',
      ambiguous: 'Tisíce neoddeľujte čiarkou. Napíšte napríklad 1 250 alebo 750,50.',
      negative: 'Suma nemôže byť záporná.',
      too_large: 'Suma je príliš vysoká. Skontrolujte ju.',
      other_currency: 'Zadajte sumu v {{currency}}.',
    },
  },
  czechAllowance: {
    title: 'Čo váš blízky nezvládne bez pomoci?',
    recipient: 'Vek blízkeho',
    recipients: { adult: 'Dospelý', child: 'Dieťa do 18 rokov' },
    instructions: {
      adult:
        'Označte každú oblasť, kde aspoň pri jednej činnosti dlhodobo potrebuje každodennú pomoc alebo dohľad.',
      child:
        'Pri dieťati od 1 roka označte len to, v čom potrebuje výrazne viac starostlivosti ako zdraví rovesníci.',
    },
    needs: {
      mobility: { title: 'Pohyb', subtitle: 'Vstať, prejsť 200 metrov, vyjsť po schodoch' },
      orientation: { title: 'Orientácia', subtitle: 'Vidieť, počuť, spoznať ľudí, miesto a čas' },
      communication: { title: 'Dorozumievanie', subtitle: 'Hovoriť, rozumieť, písať, telefonovať' },
      eating: { title: 'Stravovanie', subtitle: 'Nakrájať si jedlo, najesť sa, napiť sa' },
      dressing: { title: 'Obliekanie a obúvanie', subtitle: 'Vybrať si oblečenie a obliecť sa' },
      hygiene: { title: 'Hygiena', subtitle: 'Umyť sa, učesať, vyčistiť si zuby' },
      toilet: { title: 'Toaleta', subtitle: 'Dôjsť včas na záchod, očistiť sa' },
      health: { title: 'Starostlivosť o zdravie', subtitle: 'Brať lieky, cvičiť, privolať si pomoc' },
      activities: { title: 'Osobné aktivity', subtitle: 'Naplánovať si deň, stretávať sa s ľuďmi' },
      household: { title: 'Starostlivosť o domácnosť', subtitle: 'Nakúpiť, uvariť, hospodáriť s peniazmi' },
    },
    circumstances: 'Ďalšie okolnosti',
    residential: {
      title: 'Žije v pobytovej službe',
      subtitle:
        'Domov, chránené bývanie alebo sociálne lôžko. Odľahčovací pobyt ani týždenný stacionár sa nepočíta.',
    },
    terminal: {
      title: 'Je v terminálnom stave',
      subtitle: 'Koniec života pri nevyliečiteľnej chorobe, potvrdený odborným lekárom.',
    },
    needCount: '{{needCount}} z {{totalCount}} potrieb',
    terminalState: 'terminálny stav',
    summary: 'Odhad: {{degree}} ({{reason}})',
    summaryWithoutDegree: 'Označené: {{needs}}',
    threshold: 'Odhad až od {{minCount}} potrieb',
    needsRow: 'Bez pomoci nezvládne',
    degreeRow: 'Odhadovaný stupeň závislosti',
    amountRow: 'Príspevok mesačne',
    belowThresholdNote:
      'Prvý stupeň sa priznáva od {{minCount}} potrieb, ktoré človek nezvláda. Rodiny svoju pomoc často podcenia: počíta sa aj to, že blízky sám nespozná, čo treba urobiť. Požiadať môžete aj tak.',
    decisionNote: 'Príspevok patrí blízkemu a nezávisí od príjmu. O stupni rozhodne český úrad práce.',
    residentialNote: 'V pobytovej službe je príspevok v IV. stupni nižší ako doma.',
    terminalNote:
      'V terminálnom stave patrí III. stupeň na 12 mesiacov bez posudzovania. Potvrdenie vydá bezplatne ošetrujúci špecialista, nie všeobecný lekár. Vyšší stupeň už posúdenie vyžaduje.',
    lowIncomeNote:
      'Rodina s nízkym príjmom môže požiadať o zvýšenie o {{amount}} mesačne. V odhade zahrnuté nie je.',
    nextStep:
      'Žiadosť podajte na českom úrade práce ešte tento mesiac. Za skoršie mesiace sa príspevok nedopláca.',
  },
  slovakAllowance: {
    title: 'Aký stupeň odkázanosti má váš blízky?',
    scale: 'Stupnica v posudku',
    scales: { new: 'Nová stupnica', old: 'Stará stupnica' },
    scaleHints: {
      new: 'Stupne I až V má integrovaný posudok z úradu práce, vydávaný od septembra 2025. Pri staršom posudku zvoľte starú stupnicu.',
      old: 'Stupne I až VI majú posudky podľa pravidiel platných do konca augusta 2025.',
    },
    newDegree: 'Podľa novej stupnice {{degree}}',
    selectDegree: 'Vyberte stupeň',
    askOffice: 'Opýtajte sa na úrade práce',
    care: 'Kto sa stará',
    informalCarer: {
      title: 'Opatruje rodina alebo niekto blízky',
      subtitle: 'Úradu sa nahlási ako neformálny opatrovateľ.',
    },
    dependentChild: {
      title: 'Blízky je nezaopatrené dieťa',
      subtitle:
        'Od 3 rokov, ak sa naň nevypláca rodičovský príspevok ani príspevok na starostlivosť o dieťa.',
    },
    secondCarer: {
      title: 'Skôr než nahlásite druhého opatrovateľa',
      message:
        'Štát platí dôchodkové a zdravotné poistenie len za jediného opatrovateľa. Po nahlásení druhého o poistenie z dôvodu opatrovania prídu obaja.',
    },
    serviceCost: 'Platby za služby mesačne',
    serviceCostHint:
      'Napríklad opatrovateľská služba alebo denný stacionár. Dlhodobý pobyt v zariadení sa nepočíta.',
    summary: 'Odhad: nový {{degree}}',
    serviceLimit: 'Na služby až {{amount}}',
    fixedPartRow: 'Na odmenu opatrovateľa',
    reimbursementRow: 'Preplatené služby, najviac {{amount}}',
    amountRow: 'Príspevok mesačne',
    uncoveredRow: 'Za služby zostáva doplatiť',
    noEquivalentNote:
      'Starý I. stupeň nemá v novej stupnici obdobu, preto sumu neodhadneme. Ak blízky potrebuje pomoc, požiadajte o nové posúdenie.',
    informalCareNote:
      'Na opatrovanie v rodine sa prispieva v IV. a V. stupni novej stupnice. V nižších stupňoch úrad prepláca služby. Ak sa stav zhoršil, požiadajte o nové posúdenie.',
    carryOverNote: 'Nevyčerpaná časť sa prenáša do ďalších mesiacov. V odhade zahrnutá nie je.',
    reimbursementNote:
      'Príspevok patrí blízkemu a rozhoduje o ňom úrad práce. Služby prepláca podľa dokladov o zaplatení. Poskytovateľa sa opýtajte, či sa príspevok dá použiť aj u neho.',
    nextStep:
      'Žiadosť podajte na úrade práce ešte tento mesiac, aj keď blízky posudok zatiaľ nemá. Ak už dostávate príspevok na opatrovanie, konanie začne úrad sám.',
  },
  leaveIncome: {
    title: 'Koľko dostanete, keď zostanete doma?',
    payPeriod: 'Obdobie mzdy',
    payPeriods: { month: 'Za mesiac', year: 'Za rok' },
    grossPay: { month: 'Vaša hrubá mzda za mesiac', year: 'Vaša hrubá mzda za rok' },
    grossPayHints: {
      month: {
        CZ: 'Priemer za posledných 12 mesiacov, pred zdanením.',
        SK: 'Priemer za minulý kalendárny rok, pred zdanením.',
      },
      year: {
        CZ: 'Súčet za posledných 12 mesiacov, pred zdanením.',
        SK: 'Súčet za minulý kalendárny rok, pred zdanením.',
      },
    },
    leaveType: 'Druh ošetrovného',
    leaveTypes: {
      short_term: { title: 'Krátkodobé', subtitle: 'Pri náhlej chorobe alebo úraze, až {{maxDayCount}} dní' },
      lone_parent: {
        title: 'Pre osamelého rodiča',
        subtitle:
          'S dieťaťom do 16 rokov, ktoré ešte neskončilo povinnú školskú dochádzku, až {{maxDayCount}} dní',
      },
      long_term: {
        title: 'Dlhodobé',
        subtitle: 'Po pobyte v nemocnici alebo na konci života, až {{maxDayCount}} dní',
      },
    },
    dayCount: 'Počet dní',
    dayCountHint: 'Počítajú sa aj víkendy a sviatky.',
    dayCountError: 'Zadajte celé číslo od 1 do {{maxDayCount}}.',
    summary_one: 'Odhad za {{count}} deň',
    summary_few: 'Odhad za {{count}} dni',
    summary_other: 'Odhad za {{count}} dní',
    dailyBaseRow: 'Hrubá mzda na jeden deň',
    countedBaseRow: 'Započítaná mzda na deň',
    dailyBenefitRow: 'Dávka na deň, {{percent}} z toho',
    shareRow: 'Z toho dostanete',
    totalRow_one: 'Spolu za {{count}} deň',
    totalRow_few: 'Spolu za {{count}} dni',
    totalRow_other: 'Spolu za {{count}} dní',
    methodNotes: {
      CZ: 'Započítava sa len časť mzdy a vyššie mzdy sa krátia viac. Presnú sumu určí česká správa sociálneho zabezpečenia.',
      SK: 'Súčet sa zaokrúhľuje nahor na desať centov. Presnú sumu určí Sociálna poisťovňa.',
    },
    cappedNote: 'Mzda dosiahla zákonný strop, takže dávka už vyššia nebude.',
    insuranceNote:
      'Počítame s nemocenským poistením počas celého roka. Pri podnikaní, práci na dohodu alebo po dlhšej chorobe sa môže výsledok líšiť.',
    nextStep: {
      CZ: 'Požiadajte lekára o potvrdenie a dajte vedieť zamestnávateľovi. Ak dlhodobé ošetrovné nadväzuje na pobyt v nemocnici, požiadajte tam o potvrdenie najneskôr do 8 dní po prepustení.',
      SK: 'Požiadajte lekára o potvrdenie a dajte vedieť zamestnávateľovi. Ak dlhodobé ošetrovné nadväzuje na pobyt v nemocnici, musí ho tamojší lekár potvrdiť najneskôr v deň prepustenia.',
    },
  },
  homeCost: {
    titles: { CZ: 'Bude dôchodok na domov stačiť?', SK: 'Bude dôchodok na zariadenie stačiť?' },
    monthlyPrice: 'Cena za mesiac',
    income: 'Čistý príjem blízkeho za mesiac',
    summary: 'Z príjmu zaplatí asi {{amount}}',
    balance: { uncoveredAmount: 'Chýba {{amount}}', remainingIncome: 'Zostane {{amount}}' },
    chartPrice: 'Cena {{amount}}',
    chartIncome: 'Príjem {{amount}}',
    parts: {
      payment: 'Zaplatí zo svojho príjmu',
      remainingIncome: 'Zostane mu',
      uncoveredAmount: 'Do plnej ceny chýba',
    },
    coveredNote: 'Príjem na celú cenu stačí.',
    extrasNote: 'Lieky, drogéria a voliteľné služby sa platia zvlášť.',
    nextStep:
      'Vypýtajte si platný cenník a písomný výpočet úhrady. O prípadnom doplácaní sa v rodine dohodnite pred podpisom zmluvy.',
  },
  czechHomeCost: {
    pricePeriod: 'Cena v cenníku',
    pricePeriods: { day: 'Za deň', month: 'Za mesiac' },
    accommodation: 'Ubytovanie za deň',
    meals: 'Strava za deň',
    priceHint: 'Ubytovanie a strava podľa cenníka domova, bez starostlivosti.',
    longMonth: 'Počítať mesiac s 31 dňami',
    longMonthHint: 'Inak počítame 30 dní.',
    incomeHint: 'Zvyčajne dôchodok. Príspevok na starostlivosť nepripočítavajte.',
    degree: 'Stupeň príspevku na starostlivosť',
    noDegree: 'Žiadny',
    allowanceRow: 'Za starostlivosť domov dostane navyše celý príspevok',
    noAllowanceNote:
      'Ak blízky získa príspevok na starostlivosť, patrí celý domovu ako úhrada za starostlivosť.',
    protectionNote:
      'V domove pre seniorov aj v domove s osobitným režimom musí blízkemu zostať aspoň {{percent}} príjmu, ak príjem doloží.',
    topUpNote:
      'Chýbajúcu časť dopláca rodina len po dohode, český zákon o sociálnych službách jej to neukladá. Všeobecná vyživovacia povinnosť voči rodičom je samostatná otázka.',
    priceCapNote: 'Cenu neporovnávame so zákonným stropom, pretože stropy na rok 2027 nemáme overené.',
  },
  slovakHomeCost: {
    priceHint: 'Celoročný pobyt so stravou podľa cenníka zariadenia.',
    incomeHint: 'Zvyčajne dôchodok. Príspevok pri odkázanosti sa na dlhodobý pobyt použiť nedá.',
    circumstances: 'Platí niečo z toho?',
    married: { title: 'Blízky žije v manželstve', subtitle: 'Príjmy manželov sa posudzujú spoločne.' },
    commercial: {
      title: 'Zariadenie je komerčné',
      subtitle: 'Podniká pre zisk alebo je súkromné a nedostáva verejné peniaze.',
    },
    property: {
      title: 'Blízky má majetok alebo úspory',
      subtitle:
        'Majetok nad {{propertyLimit}}, úspory nad {{savingsLimit}} alebo nehnuteľnosť predaná v predchádzajúcich 5 kalendárnych rokoch. Nepočíta sa byt, kde žije manžel či manželka, deti alebo rodičia.',
    },
    childIncome: 'Čistý príjem dospelého dieťaťa za mesiac',
    childIncomeHint: 'Nepovinné. Odhadneme, koľko by najviac doplácalo.',
    askProvider: 'O výpočet požiadajte zariadenie',
    childPaymentRow: 'Z toho dieťa doplatí najviac',
    debtRow: 'Zostane ako dlh blízkeho',
    marriedNote:
      'U manželov sa príjmy sčítajú a delia počtom osôb a zákon chráni aj príjem toho, kto zostáva doma. S tým náš odhad nepočíta.',
    protectionNote:
      'Z príjmu je chránených {{amount}} mesačne. Neplatí to, ak blízky hradí plné náklady alebo vyhlási, že má dosť prostriedkov. Prihliada sa aj na nehnuteľnosť darovanú v predchádzajúcich 5 kalendárnych rokoch.',
    unprotectedNote:
      'V tomto prípade zákon žiadny zostatok príjmu nezaručuje. Počítajte s celou cenou, aj z úspor alebo majetku, a opýtajte sa, kto by doplácal zvyšok.',
    childDutyNote:
      'Chýbajúca časť prechádza zo zákona na dospelé deti, ktoré sa dokážu samy živiť, a po nich na rodičov. Rozhoduje o tom obec alebo kraj.',
    onlyChildNote:
      'Počítame s jediným dieťaťom, ktoré žije samo a nemá započítaný majetok. Z príjmu má chránených {{amount}}. Ako si sumu rozdelia súrodenci, zákon presne neurčuje.',
  },
};
