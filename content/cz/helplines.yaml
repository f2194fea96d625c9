- id: ambulance
  kind: emergency
  name: Záchranná služba
  description: Když jde o život nebo se zdravotní stav náhle a vážně zhorší.
  phone: '155'
  isFree: true
  isAlwaysOpen: true
  hours: null

- id: emergency
  kind: emergency
  name: Tísňová linka
  description: Když nevíte, koho volat, nebo je potřeba více složek najednou.
  phone: '112'
  isFree: true
  isAlwaysOpen: true
  hours: null

- id: police
  kind: emergency
  name: Policie
  description: Když se blízký ztratí nebo někomu hrozí násilí.
  phone: '158'
  isFree: true
  isAlwaysOpen: true
  hours: null

- id: psychological-first-aid
  kind: support
  name: Linka první psychické pomoci
  description: Pro dospělé v krizi. Když je toho moc a potřebujete s někým mluvit.
  phone: '116123'
  isFree: true
  isAlwaysOpen: true
  hours: null

- id: senior-phone
  kind: support
  name: Senior telefon (Život 90)
  description: Pro seniory i pro ty, kdo o ně pečují. Vyslechnou vás a poradí.
  phone: '+420800157157'
  isFree: true
  isAlwaysOpen: true
  hours: null

- id: child-line
  kind: support
  name: Linka bezpečí
  description: Pro děti a studenty, třeba když je doma někdo vážně nemocný.
  phone: '116111'
  isFree: true
  isAlwaysOpen: true
  hours: null

- id: senior-line
  kind: support
  name: Linka seniorů (Elpida)
  description: Rozhovor a rada pro seniory i pečující.
  phone: '+420800200007'
  isFree: true
  isAlwaysOpen: false
  hours: Denně 8–20 h

- id: palliative-advice
  kind: advice
  name: Poradna Cesty domů
  description: Rady k péči o nevyléčitelně nemocné a umírající.
  phone: '+420775166863'
  isFree: false
  isAlwaysOpen: false
  hours: Pondělí až pátek 9–17 h

- id: alzheimer-society
  kind: advice
  name: Česká alzheimerovská společnost
  description: Rady pro rodiny lidí s demencí.
  phone: '+420283880346'
  isFree: false
  isAlwaysOpen: false
  hours: null

- id: labour-office
  kind: advice
  name: Infolinka Úřadu práce
  description: Dotazy k příspěvku na péči, průkazům a dalším dávkám.
  phone: '+420800779900'
  isFree: true
  isAlwaysOpen: false
  hours: null
