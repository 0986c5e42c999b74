const SEQUENCE_NUMBER_PATTERN = /^0*[1-9]\d{0,3}$/;

/** The code points of zero among the Arabic-Indic, Eastern Arabic-Indic and Devanagari digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g, digit => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - Math.max(...ZERO_CODE_POINTS.filter(zero => zero <= codePoint)));
  });
}

/** Parses a typed take or day number. Returns null unless it is an integer from 1 to 9999. */
export function parseSequenceNumber(text: string): number | null {
  const digits = toAsciiDigits(text.trim());
  return SEQUENCE_NUMBER_PATTERN.test(digits) ? Number(digits) : null;
}
