export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { small: 6, tile: 12, card: 14, sheet: 16, banner: 20, full: 999 };

export const BREAKPOINTS = { largePhone: 640, tablet: 768, desktop: 1024, wideDesktop: 1280 };

export const MIN_TOUCH_SIZE = 44;
export const SWIPE_DISTANCE = 100;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 56;
export const RAIL_WIDTH = 80;
export const SIDEBAR_WIDTH = 280;
export const READING_WIDTH = 720;
export const DIALOG_WIDTH = 480;

export const OVERLAY_FADE_MS = 140;
export const FLOATING_SHADOW = '0 4px 18px rgba(0, 0, 0, 0.16)';
export const SUBTLE_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.14)';
