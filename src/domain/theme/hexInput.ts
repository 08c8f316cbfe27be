const HEX_COLOR_PATTERN = /^#?\s*([0-9A-F]{6})$/;
const PARTIAL_HEX_COLOR_PATTERN = /^#?\s*[0-9A-F]{0,5}$/;
/** Copied text often carries invisible format characters, such as direction marks. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

function normalizeHexInput(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '').trim().toUpperCase();
}

/** Returns `#RRGGBB` for six hexadecimal digits in either case, with or without "#". */
export function parseHexInput(text: string): string | undefined {
  const digits = HEX_COLOR_PATTERN.exec(normalizeHexInput(text))?.[1];
  return digits && `#${digits}`;
}

/** Returns true if appending digits to `text` would make it a valid colour. */
export function isPartialHexInput(text: string): boolean {
  return PARTIAL_HEX_COLOR_PATTERN.test(normalizeHexInput(text));
}
