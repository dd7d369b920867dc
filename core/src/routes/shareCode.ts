/** Leaves out I, O, 0 and 1, which are easily confused. */
export const SHARE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const SHARE_CODE_LENGTH = 8;
export const SHARE_CODE_LIFETIME_DAYS = 30;

const SHARE_CODE_PATTERN = new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`);

/** Spaces, dashes, and the invisible marks that messaging apps add to copied text. */
const SEPARATORS = /[\s\u200B-\u2015\u2212-]/g;

export function normalizeCodeText(text: string): string {
  return text.replace(SEPARATORS, '').toUpperCase();
}

/** Returns the canonical form of a typed, pasted or scanned code, or null when `text` cannot be a code. */
export function parseShareCode(text: string): string | null {
  const code = normalizeCodeText(text);
  return SHARE_CODE_PATTERN.test(code) ? code : null;
}
