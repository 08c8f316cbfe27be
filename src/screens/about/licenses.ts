import { FONTS, type FontId } from '../../data/fonts';
import licenses from '../../data/licenses.generated.json';
import { strings } from '../../localization/strings';

export interface Credit {
  /** The file name in assets/licenses/, without its extension. */
  licenseId: string;
  title: string;
  subtitle?: string;
  fontId?: FontId;
}

export const FONT_CREDITS: readonly Credit[] = FONTS.map(font => ({
  licenseId: font.displayName.replaceAll(' ', ''),
  title: font.displayName,
  fontId: font.id,
})).sort((first, second) => (first.title < second.title ? -1 : 1));

export const DATA_CREDITS: readonly Credit[] = Object.entries(strings.settings.about.credits).map(
  ([licenseId, credit]) => ({ licenseId, ...credit }),
);

export const CREDITS = [...DATA_CREDITS, ...FONT_CREDITS];

const paragraphIndexes: Record<string, number[]> = licenses.paragraphIndexes;

export function getLicenseParagraphs(licenseId: string): string[] {
  const indexes = paragraphIndexes[licenseId];
  if (!indexes) {
    throw new Error(`licenseId must name a file in assets/licenses, received "${licenseId}"`);
  }
  return indexes.flatMap(index => licenses.paragraphs[index] ?? []);
}
