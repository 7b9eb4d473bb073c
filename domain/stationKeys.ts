/** Keeps a whole set of keys under the 2,048 bytes that some iOS releases allow a keychain value. */
export const MAX_KEY_LENGTH = 256;

/** No provider's keys hold spaces or quotes, but pasted ones often come with them. */
export const tidyKey = (typed: string): string =>
  typed.replace(/[\s\u200B-\u200D\u2060"'`\u2018\u2019\u201C\u201D]/g, '');

export type KeyProblem = 'empty' | 'long' | 'characters';

export function keyProblem(key: string): KeyProblem | null {
  if (key === '') return 'empty';
  if (key.length > MAX_KEY_LENGTH) return 'long';
  return /^[!-~]+$/.test(key) ? null : 'characters';
}
