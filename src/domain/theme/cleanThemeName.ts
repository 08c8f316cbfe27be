const LINE_BREAK_OR_TAB_PATTERN = /[\t-\r\u0085\u2028\u2029]+/g;

/**
 * Control characters, bidirectional controls, zero-width spaces and unpaired surrogates.
 * Joiners are not included, because emoji sequences and several scripts depend on them.
 */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u200B\uFEFF]/gu;

/** Returns `name` trimmed, on one line and without control characters. */
export function cleanThemeName(name: string): string {
  return name.replace(LINE_BREAK_OR_TAB_PATTERN, ' ').replace(CONTROL_CHARACTER_PATTERN, '').trim();
}
