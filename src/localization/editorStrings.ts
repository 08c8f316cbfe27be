import type { SwatchId } from '../data/swatches';
import type { Readability } from '../domain/theme/readability';
import { MAX_NAME_LENGTH } from '../domain/theme/theme';
import type { ColorField, NameError } from '../domain/theme/themeDraft';

export const editorStrings = {
  newTitle: 'New theme',
  editTitle: 'Edit theme',
  save: 'Save',
  defaultName: 'My theme',
  copySuffix: ' copy',

  name: 'Name',
  nameErrors: {
    empty: 'Give your theme a name',
    too_long: `Use ${MAX_NAME_LENGTH} characters or fewer`,
    already_used: 'Name already used',
  } satisfies Record<NameError, string>,

  sectionsLabel: 'What to edit',
  sections: { colors: 'Colours', keys: 'Keys', font: 'Font' },

  colorsLabel: 'Colour to edit',
  colorFields: {
    keyColor: { label: 'Key', fullLabel: 'Key colour' },
    keyTextColor: { label: 'Text', fullLabel: 'Text colour' },
    backgroundColor: { label: 'Background', fullLabel: 'Background colour' },
    backgroundEndColor: { label: 'Ends in', fullLabel: 'Gradient end colour' },
    accentColor: { label: 'Accent', fullLabel: 'Accent colour' },
  } satisfies Record<ColorField, { label: string; fullLabel: string }>,
  formatInvalidColorLabel: (fullLabel: string): string => `${fullLabel}, needs fixing`,
  hex: 'Hex',
  gradientEndHex: 'Gradient end',
  formatHexLabel: (fullLabel: string): string => `${fullLabel} hex`,
  hexError: 'Type six of 0–9 or A–F, like #FFC59E',
  showWheel: 'Colour wheel',
  showSwatches: 'Swatches',
  brightness: 'Brightness',
  gradient: 'Gradient',
  automaticAccent: 'Match my other colours',
  swatches: {
    white: 'White',
    mist: 'Mist',
    slate: 'Slate',
    ink: 'Ink',
    peach: 'Peach',
    blush: 'Blush',
    lilac: 'Lilac',
    sky: 'Sky',
    mint: 'Mint',
    cream: 'Cream',
    charcoal: 'Charcoal',
    black: 'Black',
    red: 'Red',
    amber: 'Amber',
    yellow: 'Yellow',
    green: 'Green',
    cyan: 'Cyan',
    blue: 'Blue',
    purple: 'Purple',
    pink: 'Pink',
    wine: 'Wine',
    cocoa: 'Cocoa',
    forest: 'Forest',
    navy: 'Navy',
  } satisfies Record<SwatchId, string>,

  keyStyle: 'Key style',
  cornerRadius: 'Corner radius',
  fontSize: 'Font size',
  fontSample: 'Qwerty',

  readability: {
    low: 'Hard to read',
    medium: 'Readable',
    high: 'Easy to read',
  } satisfies Record<Readability['level'], string>,
  formatRatio: (ratio: number): string => `${ratio.toFixed(1)}:1`,
  formatContrast: (ratioText: string): string => `Contrast ${ratioText}`,
  fixContrast: 'Fix it',
  formatFixContrastLabel: (ratioText: string): string =>
    `Hard to read, contrast ${ratioText}. Fix the text colour`,
  undo: 'Undo',
  surprise: 'Surprise me',

  discardTitle: 'Discard changes?',
  discardMessage: "Your changes to this theme haven't been saved.",
  discard: 'Discard',
  keepEditing: 'Keep editing',

  saved: 'Theme saved',
  savedInactiveDetail: 'Tap Apply to put it on your keyboard.',
  savedActiveDetail: "You'll see it the next time your keyboard opens.",
};
