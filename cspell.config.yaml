version: '0.2'
import:
  - '@cspell/dict-cs-cz/cspell-ext.json'
  - '@cspell/dict-sk-sk/cspell-ext.json'
# The default English and software dictionaries would accept many typos.
loadDefaultConfiguration: false
# This option also makes diacritics significant.
caseSensitive: true
# Czech and Slovak differ in many short words: se and sa, pro and pre.
minWordLength: 2

files:
  - content/{cz,sk}/**/*.{md,yaml}
  - content/*.yaml
  - src/i18n/messages/{cs,sk}/**/*.ts

dictionaryDefinitions:
  - name: words-cs
    path: ./content/words-cs.txt
  - name: words-sk
    path: ./content/words-sk.txt

languageSettings:
  - languageId: '*'
    locale: cs
    dictionaries: [words-cs]
    ignoreRegExpList: ['/^( *)sk: .*(\n\1 .*)*/gm']
  - languageId: '*'
    locale: sk
    dictionaries: [words-sk]
    ignoreRegExpList: ['/^( *)cs: .*(\n\1 .*)*/gm']

patterns:
  - name: url
    pattern: /https?:\/\/[^\s'")]+/g
  - name: placeholder
    pattern: /\{\{.*?\}\}|\$\{.*?\}/g
  - name: roman-numeral
    pattern: /(?<!\p{L})[IV]+(?!\p{L})/gu
  - name: yaml-key
    pattern: /^[ -]*[a-z][\w.]*:(?=\s)/gm
  - name: yaml-identifier
    pattern: /^[ -]*(id|kind|source|unit|weights):.*|\b(true|false|null)$/gm
  - name: synonym-target
    pattern: /^ *- \w+\/[\w-]+$/gm
  - name: yaml-comment
    pattern: /(^|\s)#.*/gm
  - name: front-matter-key
    pattern: /^[ -]*(title|summary|order|updatedAt|sources|url):|^topic:.*/gm
  - name: article-markup
    pattern: /\{#.*?\}|\]\(.*?\)|\[!\w+\]/g
  - name: string-literal
    pattern: /'(\\.|[^'\\\n])*'|"(\\.|[^"\\\n])*"|`[^`]*`/g
  - name: string-identifier
    pattern: /from '.*'|'[\w-]+':|\['[\w-]+'\]/g
  - name: escape-sequence
    pattern: /\\(u[0-9a-fA-F]{4}|n)/g
  - name: code-comment
    pattern: /^\s*\/\/.*|\/\*[\s\S]*?\*\//gm

ignoreRegExpList: [url, placeholder, roman-numeral]

# content/*.yaml have both languages, so the spellcheck script checks them again with --locale sk.
overrides:
  - filename: [content/cz/**, content/*.yaml, src/i18n/messages/cs/**]
    language: cs
  - filename: [content/sk/**, src/i18n/messages/sk/**]
    language: sk
  - filename: '**/*.yaml'
    ignoreRegExpList: [yaml-key, yaml-identifier, yaml-comment, synonym-target]
  - filename: '**/*.md'
    ignoreRegExpList: [front-matter-key, article-markup]
  - filename: '**/*.ts'
    includeRegExpList: [string-literal]
    ignoreRegExpList: [string-identifier, escape-sequence, code-comment]
