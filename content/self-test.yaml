- id: daily-care
  order: 1
  text:
    cs: Potřebuje váš blízký pomoc s mytím, oblékáním, jídlem nebo domácností?
    sk: Potrebuje váš blízky pomoc s umývaním, obliekaním, jedlom alebo domácnosťou?
  reason:
    cs: Blízký potřebuje pomoc s běžnými věcmi.
    sk: Blízky potrebuje pomoc s bežnými vecami.
  weights: { home_care: 4.5, personal_assistance: 1 }
  hasRestLink: false

- id: nursing
  order: 2
  text:
    cs: Potřebuje váš blízký doma zdravotní sestru nebo pomůcky, třeba polohovací lůžko?
    sk: Potrebuje váš blízky doma zdravotnú sestru alebo pomôcky, napríklad polohovateľnú posteľ?
  reason:
    cs: Blízký potřebuje ošetřování nebo pomůcky.
    sk: Blízky potrebuje ošetrovanie alebo pomôcky.
  weights: { home_health: 5, aid_rental: 4.5 }
  hasRestLink: false

- id: supervision
  order: 3
  text:
    cs: Potřebuje váš blízký přes den dohled, aby byl v bezpečí?
    sk: Potrebuje váš blízky cez deň dohľad, aby bol v bezpečí?
  reason:
    cs: Blízký potřebuje přes den dohled.
    sk: Blízky potrebuje cez deň dohľad.
  weights: { day_centre: 4, personal_assistance: 3, respite: 0.5, special_regime_home: 0.5 }
  hasRestLink: false

- id: rest
  order: 4
  text:
    cs: Potřebujete, aby vás někdo v péči vystřídal a zbyl vám čas na odpočinek?
    sk: Potrebujete, aby vás niekto v opatrovaní vystriedal a zostal vám čas na oddych?
  reason:
    cs: Chybí vám čas na odpočinek.
    sk: Chýba vám čas na oddych.
  weights: { respite: 5 }
  hasRestLink: true

- id: overload
  order: 5
  text:
    cs: Máte pocit, že péče leží jen na vás nebo že je toho na vás moc?
    sk: Máte pocit, že starostlivosť leží len na vás alebo že je toho na vás priveľa?
  reason:
    cs: Leží toho na vás hodně.
    sk: Leží toho na vás veľa.
  weights: { support_group: 4, carer_counselling: 1, respite: 0.5 }
  hasRestLink: true

- id: advice
  order: 6
  text:
    cs: Potřebujete poradit s dávkami, s úřady nebo s tím, kde začít?
    sk: Potrebujete poradiť s príspevkami, s úradmi alebo s tým, kde začať?
  reason:
    cs: Hodí se vám rada, co a kde zařídit.
    sk: Zíde sa vám rada, čo a kde vybaviť.
  weights: { carer_counselling: 3.5 }
  hasRestLink: false

- id: residential-care
  order: 7
  text:
    cs: Uvažujete o domově pro seniora nebo pro dospělého s demencí?
    sk: Uvažujete o pobytovom zariadení pre seniora alebo pre dospelého s demenciou?
  reason:
    cs: Zvažujete pro blízkého pobyt v domově.
    sk: Zvažujete pre blízkeho pobyt v zariadení.
  weights: { senior_home: 8, special_regime_home: 7.75 }
  hasRestLink: false

- id: end-of-life
  order: 8
  text:
    cs: Je váš blízký v závěru života a přeje si zůstat doma?
    sk: Je váš blízky v závere života a želá si zostať doma?
  reason:
    cs: Blízký si přeje prožít závěr života doma.
    sk: Blízky si želá prežiť záver života doma.
  weights: { home_hospice: 12, home_health: 1, aid_rental: 1 }
  hasRestLink: false
