const CASE_ENDING = /^(.{3,}?)(?:us|(?:[aeiouy](?:ch|ho|m|j)?){1,3})$/;
// In a shorter word, "ov" belongs to the stem: "domov" is not a form of "doma".
const SLOVAK_GENITIVE_ENDING = /^(.{5,})ov$/;
const FLEETING_VOWEL = /^(.{3,})[eo]([ckln])$/;

/**
 * Returns what the Czech or Slovak case forms of a normalised `word` have in common. All of the stem except its
 * last letter is a prefix of each form.
 */
export function getWordStem(word: string): string {
  return (
    word
      .replace(CASE_ENDING, '$1')
      .replace(SLOVAK_GENITIVE_ENDING, '$1')
      .replace(FLEETING_VOWEL, '$1$2')
      // Consonants alternate before some endings: "pomůcka" and "pomůcce", "Praha" and "Praze".
      .replace(/c$/, 'k')
      .replace(/z$/, 'h')
  );
}
