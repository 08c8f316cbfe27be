export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const PAGE_MARGIN = SPACING.lg;
export const CARD_GAP = SPACING.md;

export const RADIUS = { card: 16, button: 12, input: 10 } as const;

export const BUTTON_HEIGHT = 50;
export const MIN_TARGET_SIZE = 44;

/** Single-column content is centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

export const CARD_SHADOW = '0px 3px 8px rgba(15, 23, 62, 0.1)';
export const OVERLAY_SHADOW = '0px 8px 24px rgba(15, 23, 62, 0.25)';

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const MOTION_DURATION_MS = 180;
