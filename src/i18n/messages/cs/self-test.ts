export const selfTest = {
  linkHint: '8 otázek, 2 minuty',
  title: 'Jsem pečující?',
  progress: 'Otázka {{number}} z {{total}}',
  introduction: 'Žádná odpověď není špatná. Odpovědi se nikam neukládají.',
  answers: { yes: 'Ano', partly: 'Částečně', no: 'Ne' },
  next: 'Další',
  showResult: 'Zobrazit výsledek',
  result: {
    matched: {
      title: 'Tohle by vám mohlo ulevit',
      message: 'Podle odpovědí o někoho pečujete. Říct si o pomoc je v pořádku.',
    },
    fallback: {
      title: 'I občasná pomoc je péče',
      message:
        'Pečující je každý, kdo se stará o někoho blízkého. Kdyby toho přibylo, máte se na koho obrátit.',
      reason: 'Poradí vám, i když se teprve rozhlížíte.',
    },
    restTitle: 'Myslete i na sebe',
    articlesTitle: 'K přečtení',
    changeAnswers: 'Upravit odpovědi',
    keep: 'Ponechat výsledek',
    keepHint: 'Ponechaný výsledek najdete na obrazovce Domů. Uloží se jen doporučení, odpovědi ne.',
    replaceHint: 'Když výsledek ponecháte, nahradí ten z {{date}}. Uloží se jen doporučení, odpovědi ne.',
    kept: 'Výsledek najdete na obrazovce Domů.',
    done: 'Hotovo',
  },
  exitQuestions: {
    title: 'Ukončit test?',
    message: 'Odpovědi se neuloží a příště začnete od první otázky.',
    cancel: 'Pokračovat v testu',
    confirm: 'Ukončit test',
  },
  exitResult: {
    title: 'Chcete si výsledek ponechat?',
    message: 'Najdete ho pak na obrazovce Domů. Jinak po zavření zmizí.',
    keep: 'Ponechat a zavřít',
    discard: 'Zavřít bez uložení',
  },
} as const;
