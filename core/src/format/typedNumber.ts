import type { TemperatureUnit } from '../units';

export type TypedNumber =
  | { value: number; unit?: TemperatureUnit; problem?: undefined }
  | { problem: 'empty' | 'notANumber' | 'ambiguous' };

const typedForm = /^([+-]?)(\d*)(?:([.,])(\d*))?(?:°?([cf])|°|s|sec|min)?$/;
const unitOfLetter: Record<string, TemperatureUnit> = { c: 'celsius', f: 'fahrenheit' };

/** A number as people type it: any minus or decimal sign, spaces, and a unit or a degree sign. */
export function parseTypedNumber(text: string): TypedNumber {
  const plain = text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−‐‒–—]/g, '-')
    .replace(/٫/g, '.')
    // Both sets of Arabic digits start at a multiple of sixteen.
    .replace(/[٠-٩۰-۹]/g, digit => `${digit.charCodeAt(0) % 16}`)
    .replace(/(\d)\s+(?=\d{1,2}(?!\d))/g, '$1_')
    .replace(/[\s\u200e\u200f\u061c]/g, '');
  const [, sign, whole = '', , fraction = '', letter = ''] = typedForm.exec(plain) ?? [];
  if (!whole && !fraction) {
    return { problem: plain ? 'notANumber' : 'empty' };
  }
  // "1,800" is 1800 to some and 1.8 to others.
  if (fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) {
    return { problem: 'ambiguous' };
  }
  return { value: Number(`${sign}0${whole}.${fraction}0`) + 0, unit: unitOfLetter[letter] };
}
