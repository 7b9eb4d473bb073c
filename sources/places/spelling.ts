const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['ft', 'fort'],
  ['pt', 'point'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Lower case, without accents or punctuation: "Coeur d’Alène" gives "coeur" and "dalene". */
export const plainWords = (text: string): string[] =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(/[łøđıßæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/[a-z0-9]+/g) ?? [];

export const spelledOut = (words: readonly string[]): string[] =>
  words.map((word) => ABBREVIATIONS.get(word) ?? word);

/** The same for every spelling of a name: "St. George", "saint george", "Mc Call" and "McCall". */
export const nameKey = (name: string): string => spelledOut(plainWords(name)).join('');
