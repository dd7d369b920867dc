const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a number typed with a decimal point or comma. Returns null unless the whole text is one number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .split(/[.,]/)
    .map((part) => part.trim())
    .join('.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
