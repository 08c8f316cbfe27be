/** The editor's preset colours, in two rows. The first seven of each fit a phone without scrolling. */
export const SWATCH_ROWS = [
  {
    white: '#FFFFFF',
    mist: '#E2E5EB',
    slate: '#64748B',
    ink: '#111827',
    peach: '#FFC59E',
    blush: '#FFD9E6',
    lilac: '#DDD3FB',
    sky: '#BDE6FF',
    mint: '#C4F1DC',
    cream: '#FFF4EA',
    charcoal: '#2B303B',
    black: '#000000',
  },
  {
    red: '#EF4444',
    amber: '#F59E0B',
    yellow: '#FFE600',
    green: '#10B981',
    cyan: '#06B6D4',
    blue: '#2563EB',
    purple: '#9333EA',
    pink: '#FF5FA2',
    wine: '#7A2248',
    cocoa: '#4A3226',
    forest: '#1B4332',
    navy: '#14275E',
  },
] as const;

export type SwatchId = keyof (typeof SWATCH_ROWS)[0] | keyof (typeof SWATCH_ROWS)[1];
