import { plainDigits } from './text.js';

export const CODE = { digits: 6, minutes: 10, tries: 5 };

/** The digits of a code so far, whether typed full-width or pasted with the words around it. */
export function codeDigits(text) {
  const plain = plainDigits(text);
  return (plain.match(/\d{6}/)?.[0] ?? plain.replace(/\D/g, '')).slice(0, CODE.digits);
}
