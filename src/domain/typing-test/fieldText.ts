const MAX_PHRASE_LENGTH = 20;
const MAX_WORD_LENGTH = 40;

/** Returns the text to score: one UTF-16 unit per character, plain punctuation, single spaces. */
export function normalizeFieldText(fieldText: string): string {
  return fieldText
    .normalize('NFC')
    .replace(/[\u2018-\u201B\u2032\u02BC]/g, "'")
    .replace(/[\u201C-\u201F\u2033]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u{10000}-\u{10FFFF}]/gu, '\uFFFD')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trimStart();
}

export function countCommonPrefix(first: string, second: string): number {
  let length = Math.min(first.length, second.length);
  // Edits are at the end of the text, so the search starts there.
  while (!first.startsWith(second.slice(0, length))) {
    length--;
  }
  return length;
}

function findInsertedText(previousText: string, text: string): string {
  const startIndex = countCommonPrefix(previousText, text);
  let previousEndIndex = previousText.length;
  let endIndex = text.length;
  while (
    Math.min(previousEndIndex, endIndex) > startIndex &&
    previousText[previousEndIndex - 1] === text[endIndex - 1]
  ) {
    previousEndIndex--;
    endIndex--;
  }
  return text.slice(startIndex, endIndex);
}

/** Returns whether one edit inserted more than a glide or a suggestion can. */
export function isPaste(previousText: string, text: string): boolean {
  const insertedText = findInsertedText(previousText, text);
  const words = insertedText.trim();
  return /\s/.test(words)
    ? insertedText.length > MAX_PHRASE_LENGTH
    : words.length > MAX_WORD_LENGTH;
}
