const NARROW = " \u00a0\u202f:.,'/il";
const WIDE = 'MWmw%';
const FIRST_NON_LATIN = 0x370;
const FIRST_IDEOGRAPH = 0x2e80;

function ems(character: string): number {
  const code = character.charCodeAt(0);
  if (code >= FIRST_IDEOGRAPH) {
    return 1.05;
  }
  if (NARROW.includes(character)) {
    return 0.3;
  }
  if (WIDE.includes(character)) {
    return 0.9;
  }
  return code >= FIRST_NON_LATIN || (character >= 'A' && character <= 'Z') ? 0.75 : 0.58;
}

/** A slight overestimate for Roboto, so that labels are placed without a layout pass. */
export function textWidth(text: string, fontSize: number): number {
  let total = 0;
  for (const character of text) {
    total += ems(character);
  }
  return Math.ceil(total * fontSize);
}
