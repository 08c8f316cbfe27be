/** Display name of each theme font, keyed by its PostScript name. */
const FONT_DISPLAY_NAMES = {
  'Inter-Medium': 'Inter',
  'ChakraPetch-SemiBold': 'Chakra Petch',
  'Quicksand-Bold': 'Quicksand',
  'Comfortaa-Bold': 'Comfortaa',
  'Poppins-Medium': 'Poppins',
  'Montserrat-SemiBold': 'Montserrat',
  'PlayfairDisplay-SemiBold': 'Playfair Display',
  'DancingScript-Bold': 'Dancing Script',
  'Oswald-Medium': 'Oswald',
  'JetBrainsMono-Medium': 'JetBrains Mono',
  'PressStart2P-Regular': 'Press Start 2P',
  'Lora-SemiBold': 'Lora',
  'Outfit-Medium': 'Outfit',
  'Fredoka-Medium': 'Fredoka',
  'CourierPrime-Bold': 'Courier Prime',
  'PatrickHand-Regular': 'Patrick Hand',
  'SpaceGrotesk-Medium': 'Space Grotesk',
  'Fraunces-SemiBold': 'Fraunces',
  'Nunito-Bold': 'Nunito',
  'AtkinsonHyperlegible-Bold': 'Atkinson Hyperlegible',
} as const;

/** A font's PostScript name, which is also its `fontFamily` on both platforms. */
export type FontId = keyof typeof FONT_DISPLAY_NAMES;

export interface FontAsset {
  id: FontId;
  displayName: string;
  /** File name in assets/fonts/. */
  file: string;
}

export const FONT_IDS = Object.keys(FONT_DISPLAY_NAMES) as FontId[];

export function getFont(id: FontId): FontAsset {
  return { id, displayName: FONT_DISPLAY_NAMES[id], file: `${id}.ttf` };
}

export const FONTS: readonly FontAsset[] = FONT_IDS.map(getFont);
