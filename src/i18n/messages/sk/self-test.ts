import type { Translation } from '../../translation';
import type * as cs from '../cs';

export const selfTest: Translation<typeof cs.selfTest> = {
  linkHint: '8 otázok, 2 minúty',
  title: 'Som opatrovateľ?',
  progress: 'Otázka {{number}} z {{total}}',
  introduction: 'Žiadna odpoveď nie je zlá. Odpovede sa nikam neukladajú.',
  answers: { yes: 'Áno', partly: 'Čiastočne', no: 'Nie' },
  next: 'Ďalej',
  showResult: 'Zobraziť výsledok',
  result: {
    matched: {
      title: 'Toto by vám mohlo pomôcť',
      message: 'Podľa odpovedí sa o niekoho staráte. Požiadať o pomoc je v poriadku.',
    },
    fallback: {
      title: 'Aj občasná pomoc je opatera',
      message:
        'Opatrovateľom je každý, kto sa stará o niekoho blízkeho. Keby toho pribudlo, máte sa na koho obrátiť.',
      reason: 'Poradia vám, aj keď si možnosti ešte len zisťujete.',
    },
    restTitle: 'Myslite aj na seba',
    articlesTitle: 'Na prečítanie',
    changeAnswers: 'Upraviť odpovede',
    keep: 'Ponechať výsledok',
    keepHint: 'Ponechaný výsledok nájdete na obrazovke Domov. Uložia sa len odporúčania, odpovede nie.',
    replaceHint: 'Keď výsledok ponecháte, nahradí ten z {{date}}. Uložia sa len odporúčania, odpovede nie.',
    kept: 'Výsledok nájdete na obrazovke Domov.',
    done: 'Hotovo',
  },
  exitQuestions: {
    title: 'Ukončiť test?',
    message: 'Odpovede sa neuložia a nabudúce začnete od prvej otázky.',
    cancel: 'Pokračovať v teste',
    confirm: 'Ukončiť test',
  },
  exitResult: {
    title: 'Chcete si výsledok ponechať?',
    message: 'Nájdete ho potom na obrazovke Domov. Inak po zatvorení zmizne.',
    keep: 'Ponechať a zavrieť',
    discard: 'Zavrieť bez uloženia',
  },
};
