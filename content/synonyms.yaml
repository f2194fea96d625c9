# Carers' own words, and what search finds for them. See docs/search.md.
# cspell:ignore alzhajmr alzhajmer

# Ignored in a query that has any other word.
stopWords:
  cs: >-
    a, i, k, o, s, u, v, z, do, na, od, po, pro, při, se, si, ve, za, ze, je, jsem, jsou, to, už, co, jak,
    kde, kdo, kdy, kam, když, nebo, mi, mě, mu, má, mám, můj, moje, chci, hledám, sháním, sehnat, najít,
    získat, vyřídit, zažádat, požádat, dělat, potřebuji, potřebuju, potřebuje, prosím, pomoc, pomoci, okres,
    okolí, blízko, máma, mámu, maminka, maminku, matka, matku, táta, tátu, tatínek, tatínka, otec, otce,
    babička, babičku, děda, dědu, manžel, manžela, manželka, manželku
  sk: >-
    aj, pre, pri, sa, so, vo, zo, som, sú, čo, ako, kto, kedy, keď, alebo, môj, moja, chcem, hľadám, nájsť,
    vybaviť, požiadať, robiť, potrebujem, mama, mamu, otca, babka, babku, dedko, dedka

groups:
  # Emergencies and crises
  - targets:
      - helpline/ambulance
      - helpline/emergency
    cs: >-
      záchranka, záchranná služba, sanitka, pohotovost, první pomoc, nedýchá, dusí se, bezvědomí, infarkt,
      krvácení, bolest na hrudi, otrava, předávkování, nemůže dýchat
    sk: >-
      záchranka, záchranná služba, sanitka, pohotovosť, prvá pomoc, nedýcha, dusí sa, bezvedomie, infarkt,
      krvácanie, bolesť na hrudi, otrava, predávkovanie, nemôže dýchať

  - targets:
      - helpline/ambulance
      - article/hospital-discharge
      - article/preparing-the-home
    cs: >-
      mrtvice, mozková příhoda, úraz, zlomenina, pád, upadl, upadla, spadl, spadla, nemůže vstát
    sk: >-
      mŕtvica, porážka, mozgová príhoda, úraz, zlomenina, pád, spadol, spadla, nemôže vstať

  - targets:
      - helpline/emergency
    cs: >-
      hasiči, požár, hoří, tísňové volání
    sk: >-
      hasiči, požiar, horí, tiesňové volanie

  - targets:
      - helpline/police
      - helpline/emergency
      - helpline/senior-phone
      - helpline/senior-line
    cs: >-
      policie, násilí, týrání, ztratil se, pohřešovaný
    sk: >-
      polícia, násilie, týranie, stratil sa, nezvestný

  - targets:
      - helpline/psychological-first-aid
      - helpline/nezabudka
      - helpline/crisis-line
      - helpline/ambulance
      - article/when-you-cannot-go-on
    cs: >-
      sebevražda, sebevražedné myšlenky, nechci žít, umřít, zabít se, zabiju se, ublížit si, ublížím,
      skoncovat
    sk: >-
      samovražda, samovražedné myšlienky, nechcem žiť, zomrieť, umrieť, zabiť sa, zabijem sa, ublížiť si,
      skoncovať

  - targets:
      - helpline/psychological-first-aid
      - helpline/nezabudka
      - helpline/crisis-line
      - helpline/senior-phone
      - article/when-you-cannot-go-on
      - help_type/respite
      - help_type/support_group
    cs: >-
      nemůžu, nemůžu dál, nemohu, nemohu dál, nezvládám, nevydržím, nemám sílu, krize, krizová linka, linka
      důvěry, vyhoření, vyčerpání, vyčerpaná, únava, unavená, deprese, úzkost, stres, zoufalství, zoufalá,
      smutno, smutek, psycholog
    sk: >-
      nevládzem, nemôžem, nemôžem ďalej, nezvládam, nevydržím, nemám silu, kríza, krízová linka, linka
      dôvery, vyhorenie, vyčerpanie, únava, depresia, úzkosť, stres, zúfalstvo, zúfalá, smútok, psychológ

  - targets:
      - helpline/emergency
      - helpline/psychological-first-aid
      - helpline/nezabudka
      - helpline/crisis-line
      - helpline/senior-phone
      - helpline/senior-line
      - article/first-steps
    cs: >-
      pomoc, potřebuji pomoc, potřebuju pomoc, pomozte mi
    sk: >-
      pomoc, potrebujem pomoc, pomôžte mi

  - targets:
      - helpline/psychological-first-aid
      - helpline/nezabudka
      - helpline/crisis-line
      - helpline/senior-phone
      - helpline/senior-line
      - helpline/emergency
    cs: >-
      linka, linka pomoci, kam zavolat, telefon
    sk: >-
      linka, linka pomoci, kam zavolať, telefón

  # Help types
  - targets:
      - help_type/respite
      - article/when-you-cannot-go-on
    cs: >-
      odlehčovací služba, odlehčovací, odlehčovací pobyt, odlehčení, respitní péče, dovolená, odpočinek,
      odpočinout si, oddech, vystřídání, záskok, víkend, krátkodobý pobyt, přechodný pobyt
    sk: >-
      odľahčovacia služba, odľahčovacia, odľahčenie, respitná starostlivosť, dovolenka, oddych, oddýchnuť
      si, vystriedanie, víkend, krátkodobý pobyt, dočasný pobyt

  - targets:
      - help_type/personal_assistance
    cs: >-
      osobní asistence, osobní asistent, asistence, asistent, asistentka, doprovod
    sk: >-
      osobná asistencia, osobný asistent, asistencia, asistent, asistentka, sprievod

  - targets:
      - help_type/personal_assistance
      - help_type/day_centre
      - help_type/respite
    cs: >-
      hlídání, pohlídat, dohled, nemůže být sám
    sk: >-
      stráženie, postrážiť, dohľad, nemôže byť sám

  - targets:
      - help_type/home_care
      - article/home-care-costs
    cs: >-
      pečovatelská služba, pečovatelská, pečovatelka, pečovatelka domů, pečovatel, hygiena, koupání, mytí,
      oblékání, jídlo, obědy, dovoz obědů, rozvoz obědů, dovoz jídla, rozvoz jídla, nákup, úklid, praní
      prádla
    sk: >-
      opatrovateľská služba, opatrovateľská, opatrovateľka, opatrovateľka domov, hygiena, kúpanie, umývanie,
      obliekanie, jedlo, obedy, donáška obedov, rozvoz stravy, nákup, upratovanie, pranie bielizne

  - targets:
      - help_type/home_care
      - help_type/home_health
      - help_type/personal_assistance
      - article/first-steps
      - article/home-care-costs
    cs: >-
      domácí péče, péče doma, terénní služba, péče o seniora
    sk: >-
      domáca starostlivosť, domáca opatera, opatera doma, opatrovanie, terénna služba, starostlivosť o
      seniora

  - targets:
      - help_type/day_centre
    cs: >-
      denní stacionář, stacionář, denní centrum, centrum denních služeb, denní pobyt, školka pro seniory,
      přes den
    sk: >-
      denný stacionár, stacionár, denné centrum, denný pobyt, škôlka pre seniorov, cez deň

  - targets:
      - help_type/carer_counselling
      - helpline/senior-line
    cs: >-
      poradenství, poradna, sociální poradenství, rada, poradit, sociální pracovnice, sociální pracovník,
      právník
    sk: >-
      poradenstvo, poradňa, sociálne poradenstvo, rada, poradiť, sociálna pracovníčka, sociálny pracovník,
      právnik

  - targets:
      - help_type/support_group
      - helpline/senior-phone
      - helpline/nezabudka
      - article/when-you-cannot-go-on
    cs: >-
      podpůrné skupiny, svépomocná skupina, skupina, sdílení, setkání pečujících, samota, osamělost,
      popovídat si
    sk: >-
      podporné skupiny, svojpomocná skupina, skupina, stretnutia, samota, osamelosť, porozprávať sa

  - targets:
      - help_type/home_hospice
      - article/dying-at-home
      - helpline/palliative-advice
      - group/palliative
    cs: >-
      hospic, domácí hospic, mobilní hospic, hospicová péče, paliativní péče, umírání, umírá, umírající,
      umřít doma, dožít doma, konec života, závěr života, nevyléčitelná nemoc
    sk: >-
      hospic, mobilný hospic, paliatívna starostlivosť, umieranie, umiera, zomieranie, zomiera, zomrieť
      doma, koniec života, záver života, nevyliečiteľná choroba

  - targets:
      - help_type/aid_rental
      - article/preparing-the-home
      - article/disability-cards-and-aids
    cs: >-
      půjčovna pomůcek, půjčovna, půjčit, půjčení, zapůjčení, pomůcky, kompenzační pomůcky, zdravotní
      pomůcky, postel, polohovací postel, lůžko, polohovací lůžko, vozík, invalidní vozík, vozíček,
      chodítko, berle, matrace, antidekubitní matrace, zvedák, kyslíkový koncentrátor, toaletní křeslo,
      nemůže chodit
    sk: >-
      požičovňa pomôcok, požičovňa, požičať, požičanie, pomôcky, kompenzačné pomôcky, zdravotnícke pomôcky,
      posteľ, polohovacia posteľ, polohovateľná posteľ, lôžko, vozík, invalidný vozík, chodúľka, barly,
      matrac, zdvihák, kyslíkový koncentrátor, toaletné kreslo, nemôže chodiť

  - targets:
      - help_type/home_health
      - article/hospital-discharge
    cs: >-
      domácí zdravotní péče, zdravotní sestra, sestra, sestřička, sestra domů, sestřička domů,
      ošetřovatelka, ošetřovatelská péče, převazy, injekce, inzulin, odběr krve, infuze, proleženiny,
      dekubity, cévka, katetr, stomie, rehabilitace
    sk: >-
      domáca ošetrovateľská starostlivosť, ADOS, zdravotná sestra, sestra, sestrička, sestra domov,
      sestrička domov, ošetrovateľka, preväzy, injekcie, inzulín, odber krvi, infúzia, preležaniny,
      dekubity, katéter, stómia, rehabilitácia

  - targets:
      - help_type/senior_home
      - article/choosing-a-home
      - article/applying-to-a-home
      - article/home-costs
      - calculator/home-cost
    cs: >-
      domov pro seniory, domov důchodců, dům pro seniory, dům důchodců, důchoďák, starobinec, penzion pro
      seniory
    sk: >-
      zariadenie pre seniorov, domov dôchodcov, domov seniorov, starobinec, penzión pre seniorov

  - targets:
      - help_type/senior_home
      - help_type/special_regime_home
      - article/choosing-a-home
      - article/applying-to-a-home
      - article/home-costs
    cs: >-
      domov, pobytová služba, pobytové zařízení, ústavní péče, umístění, celodenní péče, nepřetržitá péče
    sk: >-
      zariadenie, domov sociálnych služieb, DSS, pobytová služba, umiestnenie, celoročný pobyt

  - targets:
      - help_type/special_regime_home
      - article/choosing-a-home
      - article/dementia
    cs: >-
      domov se zvláštním režimem, zvláštní režim, DZR
    sk: >-
      špecializované zariadenie

  - targets:
      - help_type/home_care
      - help_type/senior_home
      - article/choosing-a-home
    cs: >-
      dům s pečovatelskou službou, domov s pečovatelskou službou, pečovatelský dům
    sk: >-
      dom s opatrovateľskou službou, opatrovateľský dom

  - targets:
      - help_type/home_care
      - help_type/personal_assistance
      - article/disability-cards-and-aids
    cs: >-
      odvoz, odvoz k lékaři, doprava k lékaři, taxi
    sk: >-
      odvoz, odvoz k lekárovi, preprava k lekárovi, taxi

  # Conditions
  - targets:
      - group/dementia
      - article/dementia
      - help_type/special_regime_home
      - helpline/alzheimer-society
    cs: >-
      Alzheimer, Alzheimerova choroba, Alzheimerova nemoc, Alzheimer centrum, alzhajmr, demence, stařecká
      demence, zapomíná, zapomínání, paměť, zmatenost, zmatená, bloudí, agresivita, agresivní, neklid
    sk: >-
      Alzheimer, alzhajmer, Alzheimerova choroba, demencia, zabúda, zabúdanie, pamäť, zmätenosť, blúdi,
      agresivita, agresívny, nepokoj

  - targets:
      - article/child-with-disability
      - group/autism
    cs: >-
      autismus, autista, autistické dítě, porucha autistického spektra, Aspergerův syndrom
    sk: >-
      autizmus, autista, autistické dieťa, Aspergerov syndróm

  - targets:
      - article/child-with-disability
      - group/children
    cs: >-
      dítě, dítěte, děti, postižené dítě, dítě s postižením, raná péče, mozková obrna, Downův syndrom
    sk: >-
      dieťa, deti, postihnuté dieťa, dieťa s postihnutím, včasná intervencia, mozgová obrna, Downov syndróm

  - targets:
      - article/disability-cards-and-aids
      - article/child-with-disability
      - group/disability
    cs: >-
      postižení, zdravotní postižení, mentální postižení, tělesné postižení, handicap, invalida, vozíčkář
    sk: >-
      postihnutie, zdravotné postihnutie, mentálne postihnutie, telesné postihnutie, hendikep, invalid,
      vozičkár

  - targets:
      - group/mental_illness
    cs: >-
      duševní nemoc, duševní onemocnění, schizofrenie, psychiatrie
    sk: >-
      duševná choroba, duševná porucha, schizofrénia, psychiatria

  - targets:
      - article/first-steps
      - article/care-allowance
      - group/chronic_illness
    cs: >-
      chronická nemoc, Parkinson, Parkinsonova nemoc, roztroušená skleróza
    sk: >-
      chronická choroba, Parkinson, Parkinsonova choroba, skleróza multiplex

  - targets:
      - group/addiction
    cs: >-
      alkohol, alkoholik, alkoholismus, drogy
    sk: >-
      alkohol, alkoholik, alkoholizmus, drogy

  - targets:
      - group/seniors
    cs: >-
      senioři, důchodci, staří lidé
    sk: >-
      seniori, dôchodcovia, starší ľudia

  - targets:
      - article/first-steps
      - article/carers-leave
      - help_type/home_health
      - help_type/home_hospice
    cs: >-
      rakovina, onkologie, nádor, vážná nemoc
    sk: >-
      rakovina, onkológia, nádor, vážna choroba

  # Money and rights
  - targets:
      - article/benefits-overview
      - article/care-allowance
      - article/carers-leave
      - calculator/allowance
      - calculator/leave-income
      - helpline/labour-office
    cs: >-
      peníze, peněz, finance, finanční pomoc, dávky, sociální dávky, příspěvky, nárok
    sk: >-
      peniaze, peňazí, financie, finančná pomoc, dávky, sociálne dávky, príspevky, nárok

  - targets:
      - article/care-allowance
      - article/benefit-transition
      - calculator/allowance
      - helpline/labour-office
    cs: >-
      příspěvek na péči, příspěvek při odkázanosti, pečovatelský příspěvek, bezmocnost, stupeň závislosti,
      sociální šetření
    sk: >-
      opatrovateľský príspevok, príspevok na opatrovanie, príspevok pri odkázanosti, príspevok na
      starostlivosť, opatrovateľské, opatrovné, odkázanosť, stupeň odkázanosti, bezvládnosť

  - targets:
      - article/carers-leave
      - calculator/leave-income
      - article/work-rights
    cs: >-
      ošetřovné, dlouhodobé ošetřovné, OČR, ošetřování člena rodiny, paragraf, nemocenská, neschopenka
    sk: >-
      ošetrovné, dlhodobé ošetrovné, OČR, ošetrovanie člena rodiny, nemocenské, PN

  - targets:
      - calculator/allowance
      - calculator/leave-income
      - calculator/home-cost
    cs: >-
      kalkulačka, výpočet, spočítat, vypočítat, kolik dostanu
    sk: >-
      kalkulačka, výpočet, spočítať, vypočítať, koľko dostanem

  - targets:
      - article/home-costs
      - calculator/home-cost
    cs: >-
      cena domova, cena zařízení, cena domova důchodců, cena domova pro seniory, kolik stojí domov, kolik
      stojí domov důchodců, kolik stojí domov pro seniory, úhrada za pobyt
    sk: >-
      cena zariadenia, cena domova dôchodcov, koľko stojí zariadenie, koľko stojí domov, koľko stojí domov
      dôchodcov, úhrada za pobyt

  - targets:
      - article/home-care-costs
      - article/home-costs
      - calculator/home-cost
    cs: >-
      cena, ceník, kolik stojí, náklady, úhrada, platba, poplatky, doplatek
    sk: >-
      cena, cenník, koľko stojí, náklady, úhrada, platba, poplatky, doplatok

  - targets:
      - article/work-rights
      - article/carers-leave
    cs: >-
      práce, zaměstnání, zaměstnavatel, výpověď, úvazek, zkrácený úvazek, volno
    sk: >-
      práca, zamestnanie, zamestnávateľ, výpoveď, úväzok, skrátený úväzok, voľno

  - targets:
      - article/pension-and-insurance
    cs: >-
      důchod, penze, pojištění, odpracované roky
    sk: >-
      dôchodok, penzia, poistenie, odpracované roky

  - targets:
      - article/disability-cards-and-aids
    cs: >-
      ZTP, průkaz, průkazka, průkaz ZTP, parkování, parkovací průkaz, auto, příspěvek na auto, příspěvek na
      mobilitu, doprava, plošina, schodolez
    sk: >-
      ŤZP, preukaz, preukaz ŤZP, parkovanie, parkovací preukaz, auto, príspevok na auto, preprava, plošina,
      kompenzácie

  - targets:
      - article/appeal
      - article/assessment-and-appeal
    cs: >-
      odvolání, odvolat se, zamítnutí, zamítli, zamítnutá žádost, námitka, posudek
    sk: >-
      odvolanie, odvolať sa, zamietnutie, zamietli, zamietnutá žiadosť, námietka, posudok

  - targets:
      - article/acting-for-someone
    cs: >-
      plná moc, opatrovnictví, opatrovník, svéprávnost, zastupování, notář, podpis
    sk: >-
      plná moc, splnomocnenie, plnomocenstvo, opatrovníctvo, opatrovník, svojprávnosť, zastupovanie, notár,
      podpis

  - targets:
      - helpline/labour-office
      - article/benefits-overview
      - article/care-allowance
    cs: >-
      úřad práce, úřad, sociálka
    sk: >-
      úrad práce, úrad, sociálka

  # Situations
  - targets:
      - article/first-steps
      - article/benefits-overview
    cs: >-
      první kroky, jsem pečující, kde začít, začátek, co dělat, nevím si rady
    sk: >-
      prvé kroky, kde začať, začiatok, čo robiť, neviem si rady

  - targets:
      - article/hospital-discharge
    cs: >-
      nemocnice, propuštění, propuštění z nemocnice, LDN, léčebna, následná péče, operace
    sk: >-
      nemocnica, prepustenie, prepustenie z nemocnice, liečebňa, doliečovanie, následná starostlivosť,
      operácia

  - targets:
      - article/preparing-the-home
    cs: >-
      pleny, plenky, pleny pro dospělé, inkontinence, podložky, madla, koupelna, bezbariérový, úprava bytu,
      tísňové tlačítko, ležící
    sk: >-
      plienky, plienky pre dospelých, inkontinencia, podložky, držadlá, kúpeľňa, bezbariérový, úprava bytu,
      tiesňové tlačidlo, ležiaci

  - targets:
      - article/dying-at-home
      - helpline/palliative-advice
    cs: >-
      smrt, úmrtí, zemřel, umřel, pohřeb, truchlení
    sk: >-
      smrť, úmrtie, zomrel, umrel, pohreb, smútenie

  - targets:
      - article/waiting-and-contract
      - article/applying-to-a-home
    cs: >-
      pořadník, čekací doba, čekání, volné místo, smlouva
    sk: >-
      poradovník, čakacia lehota, čakanie, voľné miesto, zmluva
