import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const LICENSE_DIRECTORY = 'assets/licenses';
export const OUTPUT_PATH = 'src/data/licenses.generated.json';

/** Matches a short first line in capitals, such as "PREAMBLE", that has no blank line after it. */
const HEADING_PATTERN = /^([A-Z &]{1,30})\n/;
const RULE_PATTERN = /^\s*[-=]{3,}\s*$/gm;

/** Returns the paragraphs of `text` without their hard line breaks and horizontal rules. */
export function splitParagraphs(text: string): string[] {
  return text
    .replaceAll('\r\n', '\n')
    .replace(RULE_PATTERN, '')
    .split(/\n\s*\n/)
    .flatMap(block => block.trim().split(HEADING_PATTERN))
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** Returns the generated JSON. The font licences are almost identical, so paragraphs are shared. */
export function buildLicenses(): string {
  const licenses = readdirSync(LICENSE_DIRECTORY)
    .sort()
    .map(fileName => ({
      id: path.parse(fileName).name,
      paragraphs: splitParagraphs(readFileSync(path.join(LICENSE_DIRECTORY, fileName), 'utf8')),
    }));
  const paragraphs = [...new Set(licenses.flatMap(license => license.paragraphs))];
  const paragraphIndexes = Object.fromEntries(
    licenses.map(license => [
      license.id,
      license.paragraphs.map(paragraph => paragraphs.indexOf(paragraph)),
    ]),
  );
  return `${JSON.stringify({ paragraphs, paragraphIndexes })}\n`;
}
