export const LIGHT_COLORS = {
  page: '#E6EFFB',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  selected: '#DCE8FD',
  divider: '#E2E8F0',
  text: '#111827',
  secondaryText: '#556072',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  link: '#1D55D6',
  correct: '#046C4E',
  destructive: '#C81E1E',
  /** Carries `onPrimary` content. */
  destructiveFill: '#C81E1E',
  warningText: '#92400E',
  warningFill: '#FEF3C7',
  /** The unfilled track of a switch or slider. */
  track: '#C3CAD6',
  scrim: 'rgba(0, 0, 0, 0.4)',
  blue: '#2563EB',
  violet: '#7C3AED',
  amber: '#C2650A',
  teal: '#0E8AA8',
  green: '#058A60',
  pink: '#DB2777',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

/** The roles that tint an icon tile. */
export type AccentRole = 'blue' | 'violet' | 'amber' | 'teal' | 'green' | 'pink' | 'destructive';

export const DARK_COLORS: Colors = {
  page: '#0B1220',
  card: '#172033',
  inset: '#222D44',
  selected: '#1E3260',
  divider: '#2B3750',
  text: '#F1F5F9',
  secondaryText: '#A3B0C4',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  link: '#8AB4FF',
  correct: '#4ADE9B',
  destructive: '#FF8A8A',
  destructiveFill: '#C81E1E',
  warningText: '#FCD34D',
  warningFill: '#3B2F12',
  track: '#46536E',
  scrim: 'rgba(0, 0, 0, 0.4)',
  blue: '#8AB4FF',
  violet: '#BFA4FF',
  amber: '#FBBF24',
  teal: '#4FD6F0',
  green: '#4ADE9B',
  pink: '#FF8FC4',
};
