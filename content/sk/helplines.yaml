- id: ambulance
  kind: emergency
  name: Záchranná zdravotná služba
  description: Keď ide o život, pri vážnom úraze alebo náhlom zhoršení stavu.
  phone: '155'
  isFree: true
  isAlwaysOpen: true
  hours: null
- id: emergency
  kind: emergency
  name: Tiesňová linka
  description: Privolá záchranárov, hasičov aj políciu.
  phone: '112'
  isFree: true
  isAlwaysOpen: true
  hours: null
- id: police
  kind: emergency
  name: Polícia
  description: Keď sa blízky stratil alebo niekomu hrozí násilie.
  phone: '158'
  isFree: true
  isAlwaysOpen: true
  hours: null
- id: nezabudka
  kind: support
  name: Linka dôvery Nezábudka
  description: Rozhovor pre každého, kto už nevládze, má strach alebo sa cíti sám.
  phone: '+421800800566'
  isFree: true
  isAlwaysOpen: true
  hours: null
- id: crisis-line
  kind: support
  name: Krízová linka pomoci
  description: Psychologická pomoc v ťažkej chvíli. Linku prevádzkuje IPčko.
  phone: '+421800500333'
  isFree: true
  isAlwaysOpen: true
  hours: null
- id: child-line
  kind: support
  name: Linka detskej istoty
  description: Pre deti a mladých ľudí, aj keď ich trápi choroba v rodine.
  phone: '116111'
  isFree: true
  isAlwaysOpen: true
  hours: null
- id: senior-line
  kind: advice
  name: Senior linka
  description: Rady pre starších ľudí. Linku prevádzkuje Fórum pre pomoc starším.
  phone: '+421800172500'
  isFree: true
  isAlwaysOpen: false
  hours: null
